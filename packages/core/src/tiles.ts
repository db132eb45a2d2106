/** Where the server gives out map tiles, as a Leaflet template. Each request needs a bearer token. */
export const TILE_PATH = '/tiles/{z}/{x}/{y}';

export const MAX_ZOOM = 18;
