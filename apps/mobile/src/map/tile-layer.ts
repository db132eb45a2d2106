import { TILE_PATH } from '@pickup/core/tiles';
import L from 'leaflet';

/** Tiles that come through a function, since a plain picture cannot send a token. */
export function tileLayer(load: (path: string) => Promise<string>, attribution: string): L.Layer {
  function createTile(address: L.Coords, done: L.DoneCallback): HTMLElement {
    const picture = new Image();
    picture.alt = '';
    picture.onload = () => done(undefined, picture);
    load(L.Util.template(TILE_PATH, address)).then((url) => (picture.src = url), done);
    return picture;
  }
  // Tiles that a drag only passes over are not asked for.
  return Object.assign(L.gridLayer({ attribution, updateWhenIdle: true }), { createTile });
}
