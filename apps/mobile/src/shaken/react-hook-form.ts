export { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
export type * from 'react-hook-form';
export { Controller, useController, useFieldArray, useForm, useWatch } from 'react-hook-form';
