import type { ComponentType } from 'react';
import * as screens from './screens';

export const adminScreen = (name: keyof typeof screens): ComponentType => screens[name];
