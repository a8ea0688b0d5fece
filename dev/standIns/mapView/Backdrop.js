import { useId } from 'react';

const TILE_SIZE = 512;
const PALETTES = {
  light: {
    land: '#E9EDE6',
    building: '#DFE3DC',
    park: '#CDE3C1',
    water: '#B7D6F0',
    road: '#FFFFFF',
  },
  dark: {
    land: '#232B36',
    building: '#28313E',
    park: '#223A31',
    water: '#1B3550',
    road: '#394456',
  },
};

// Every line leaves the tile where it enters on the opposite side, so the tiles join.
const RIVER = 'M-20 400H0C90 400 120 462 220 452S400 400 512 400H532';
const MAIN_ROADS =
  'M0 150L180 186L370 128L512 150M130 0L180 186L104 360L130 512M400 0L370 128L428 330L400 512';
const STREETS =
  'M0 56L142 44L386 62L512 56M0 290L140 278L280 300L416 286L512 290M270 0L262 160L280 300L262 380L270 512' +
  'M46 0L62 162L34 288L46 512M470 58L458 142L484 288M104 360L262 380L428 330M160 232L394 214';
const PARKS =
  'M284 66L374 72L362 118L278 144ZM146 292L268 310L254 368L120 350Z';
const BUILDINGS =
  'M64 64L134 58L146 104L70 110ZM72 120L150 114L164 170L76 152ZM160 58L254 64L252 104L172 100Z' +
  'M282 168L362 142L380 204L284 212ZM70 178L162 196L132 266L50 274ZM284 234L386 226L400 276L290 288Z' +
  'M388 144L448 152L470 278L428 274ZM190 198L254 176L258 214L180 220Z';

/** An invented town that repeats across the world, and moves and scales with the camera. */
const Backdrop = ({ camera, size, mode }) => {
  const patternId = useId();
  const palette = PALETTES[mode];
  const tileCount = 2 ** Math.round(Math.log2(camera.scale / TILE_SIZE));
  const tilePixels = camera.scale / tileCount;

  return (
    <>
      <pattern
        id={patternId}
        patternUnits="userSpaceOnUse"
        viewBox={`0 0 ${TILE_SIZE} ${TILE_SIZE}`}
        x={(size.width / 2 - camera.x * camera.scale) % tilePixels}
        y={(size.height / 2 - camera.y * camera.scale) % tilePixels}
        width={tilePixels}
        height={tilePixels}
      >
        <path d={BUILDINGS} fill={palette.building} />
        <path d={PARKS} fill={palette.park} />
        <g fill="none" strokeLinejoin="round" strokeLinecap="square">
          <path d={RIVER} stroke={palette.water} strokeWidth={24} />
          <path d={STREETS} stroke={palette.road} strokeWidth={4} />
          <path d={MAIN_ROADS} stroke={palette.road} strokeWidth={9} />
        </g>
      </pattern>
      <rect width="100%" height="100%" fill={palette.land} />
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </>
  );
};

export default Backdrop;
