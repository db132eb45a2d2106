// The browser's own elements cost far less to load and to draw than react-native-svg.
export const Circle = 'circle';
export const G = 'g';
export const Path = 'path';
export const Svg = 'svg';
