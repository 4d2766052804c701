import sharp from 'sharp';

interface Palette {
  skyTop: string;
  horizon: string;
  sun: string;
  skyline: string;
  trees: string;
  grass: string;
  floor: string;
  steel: string;
  paint: string;
}

const PALETTES = {
  sunset: {
    skyTop: '#4b3f82',
    horizon: '#ffb072',
    sun: '#fff0c2',
    skyline: '#b56a7c',
    trees: '#4a3a5c',
    grass: '#33304a',
    floor: '#7c4150',
    steel: '#1b1830',
    paint: '#ffc46b',
  },
  morning: {
    skyTop: '#5aa6d8',
    horizon: '#e9f4e4',
    sun: '#fffbe0',
    skyline: '#a9c8d4',
    trees: '#4d8a62',
    grass: '#79ad68',
    floor: '#c9714f',
    steel: '#24323b',
    paint: '#ffd84f',
  },
  night: {
    skyTop: '#0b1533',
    horizon: '#3a6c8c',
    sun: '#eef4ff',
    skyline: '#22405f',
    trees: '#143340',
    grass: '#16333a',
    floor: '#2f6275',
    steel: '#08111c',
    paint: '#9be3b0',
  },
  autumn: {
    skyTop: '#7fb2b5',
    horizon: '#fbe3ac',
    sun: '#fffaf0',
    skyline: '#cdb79a',
    trees: '#cc7137',
    grass: '#8d8a45',
    floor: '#55706e',
    steel: '#2a2623',
    paint: '#f4efe2',
  },
} satisfies Record<string, Palette>;

// In each rig, an athlete hangs from a grip centered on x=600, y=270.
const RIGS = {
  bars: {
    posts: 'M290 690V330M470 700V245M730 700V245M900 685V380',
    bars: 'M290 355H470M470 270H730M730 405H900',
  },
  wallBars: {
    posts: 'M320 700V245M470 700V245M730 700V245M830 715V545M1000 715V545M865 680V520M1025 680V520',
    bars: 'M320 270H730M320 340H470M320 410H470M320 480H470M320 550H470M320 620H470M810 545H1020M845 520H1045',
  },
  rings: {
    posts: 'M400 705 450 110H750L800 705M190 720V660M310 720V660M900 720V660M1020 720V660',
    bars: 'M545 110V226M655 110V226M545 226a22 22 0 1 0 .1 0M655 226a22 22 0 1 0 .1 0M170 660H330M880 660H1040',
  },
};

export type PaletteName = keyof typeof PALETTES;
export type RigName = keyof typeof RIGS;

function drawSkyline(): string {
  return Array.from({ length: 16 }, (_, index) => {
    const height = 90 + ((index * 67) % 150);
    return `<rect x="${index * 78}" y="${580 - height}" width="${60 + ((index * 13) % 22)}" height="${height}"/>`;
  }).join('');
}

function drawTrees(): string {
  const hedge = Array.from(
    { length: 18 },
    (_, index) => `<circle cx="${index * 72}" cy="585" r="${42 + ((index * 29) % 34)}"/>`,
  );
  const trees = [70, 1140].map(
    x => `<rect x="${x - 11}" y="380" width="22" height="220"/><circle cx="${x}" cy="290" r="95"/>
      <circle cx="${x - 70}" cy="375" r="72"/><circle cx="${x + 68}" cy="370" r="78"/>`,
  );
  return [...hedge, ...trees].join('');
}

/** An athlete holding a hanging L-sit. */
function drawAthlete({ steel }: Palette): string {
  return `<g stroke="${steel}">
    <path d="M545 270 556 322 574 366M655 270 644 322 626 366" stroke-width="19"/>
    <path d="M576 366H624L610 468H590Z" fill="${steel}" stroke-width="26"/>
    <path d="M600 482 660 474" stroke-width="34"/><path d="M660 474 706 470" stroke-width="21"/>
    <circle cx="600" cy="324" r="23" fill="${steel}" stroke="none"/></g>`;
}

/** Draws a made-up workout park as a JPEG. */
export function drawParkPhoto(rigName: RigName, paletteName: PaletteName): Promise<Buffer> {
  const palette = PALETTES[paletteName];
  const rig = RIGS[rigName];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="640" viewBox="0 0 1200 800">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${palette.skyTop}"/><stop offset=".65" stop-color="${palette.horizon}"/>
    </linearGradient>
    <radialGradient id="glow">
      <stop stop-color="${palette.sun}" stop-opacity=".7"/><stop offset="1" stop-color="${palette.sun}" stop-opacity="0"/>
    </radialGradient>
    <rect width="1200" height="800" fill="url(#sky)"/>
    <circle cx="890" cy="270" r="330" fill="url(#glow)"/><circle cx="890" cy="270" r="58" fill="${palette.sun}"/>
    <path d="M170 150H350M230 185H430M930 130H1060" stroke="${palette.sun}" stroke-width="26" stroke-linecap="round" opacity=".2"/>
    <g fill="${palette.skyline}" opacity=".75">${drawSkyline()}</g>
    <g fill="${palette.trees}">${drawTrees()}</g>
    <rect y="590" width="1200" height="210" fill="${palette.grass}"/>
    <ellipse cx="600" cy="715" rx="540" ry="90" fill="${palette.floor}"/>
    <ellipse cx="570" cy="715" rx="150" ry="14" fill="${palette.steel}" opacity=".2"/>
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="${rig.bars}" stroke="${palette.paint}" stroke-width="9"/>
      <path d="${rig.posts}" stroke="${palette.steel}" stroke-width="18"/>
      ${drawAthlete(palette)}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
