import type { ComponentType } from 'react';
import * as screens from './rare-screens';

export const rareScreen = (name: keyof typeof screens): ComponentType => screens[name];
