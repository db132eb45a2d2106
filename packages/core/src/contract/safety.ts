import { endpoint } from './endpoint.ts';
import { ById } from './fields.ts';

export const confirmBelts = endpoint({
  method: 'PUT',
  path: '/trips/:id/belts-check',
  access: 'staff',
  summary: 'Confirm, during a trip, that belts are fastened; a repeat changes nothing',
  params: ById,
});

export const confirmEmptyVan = endpoint({
  method: 'PUT',
  path: '/trips/:id/empty-van-check',
  access: 'staff',
  summary: 'Confirm, after a trip, that no child is left in the van; a repeat changes nothing',
  params: ById,
});
