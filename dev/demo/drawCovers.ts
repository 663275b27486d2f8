// The numbers in this file are coordinates on a 600 x 600 canvas.

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawSky(...colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="sky" x2="0" y2="1">${stops.join('')}</linearGradient><rect width="600" height="600" fill="url(#sky)"/>`;
}

/** Draws one wavy band per color, from `top` down to the bottom edge. */
function drawRidges(colors: string[], top: number, amplitude: number, wavelength: number): string {
  const bands = colors.map((color, index) => {
    const baseline = top + (index * (600 - top)) / colors.length;
    const points = repeatShape(101, (step) => {
      const phase = (step * 6) / wavelength + index * 2.1;
      return `${step * 6},${baseline + amplitude * (Math.sin(phase) + 0.35 * Math.sin(phase * 2.3))} `;
    });
    return `<polygon points="${points}600,600 0,600" fill="${color}"/>`;
  });
  return bands.join('');
}

function drawTile(index: number): string {
  const colors = ['#f4ead5', '#e4572e', '#1d3557', '#f3b61f', '#2a9d8f'];
  const getColor = (offset: number): string => colors[(index * 3 + offset) % colors.length] ?? '';
  return `<g transform="translate(${(index % 3) * 200} ${Math.floor(index / 3) * 200}) rotate(${((index * 7) % 4) * 90} 100 100)">
    <rect width="200" height="200" fill="${getColor(0)}"/><path d="M0 0H200A200 200 0 0 1 0 200Z" fill="${getColor(2)}"/>
    <path d="M0 0H90A90 90 0 0 1 0 90Z" fill="${getColor(1)}"/></g>`;
}

function drawFrond(x: number, angle: number, color: string): string {
  const leaves = repeatShape(22, (index) => {
    const level = Math.floor(index / 2);
    const scale = 1.15 - level * 0.085;
    return `<path d="M0 0Q50 -62 128 -48Q78 14 0 0" transform="translate(0 ${-70 - level * 46}) scale(${index % 2 === 0 ? scale : -scale} ${scale})"/>`;
  });
  return `<g transform="translate(${x} 640) rotate(${angle})" fill="${color}"><rect x="-2" y="-545" width="4" height="545"/>${leaves}</g>`;
}

function drawPine(x: number, y: number, scale: number, color: string): string {
  return `<path transform="translate(${x} ${y}) scale(${scale})" fill="${color}"
    d="M0 -150L32 -92H16L46 -44H26L58 4H6V26H-6V4H-58L-26 -44H-46L-16 -92H-32Z"/>`;
}

/** Draws a bust with closed eyes in front of `hair`, and `fringe` over its forehead. */
function drawSinger(skin: string, clothes: string, hair: string, fringe: string): string {
  return `${hair}<path d="M110 600C118 470 190 432 300 432S482 470 490 600Z" fill="${clothes}"/>
    <path d="M266 340H334V436Q300 486 266 436Z" fill="${skin}"/><path d="M266 350H334V378Q300 404 266 378Z" opacity=".14"/>
    <ellipse cx="300" cy="276" rx="78" ry="96" fill="${skin}"/>${fringe}
    <path d="M250 280Q266 294 282 280M318 280Q334 294 350 280M300 292L294 316H304" fill="none" stroke="#2a1410" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>
    <path d="M278 336Q300 330 322 336Q300 358 278 336Z" fill="#c8403a"/>`;
}

const COVER_SHAPES = {
  sunset: () =>
    `${drawSky('#f26d5b', '#ffc98b', '#ffe9c2')}<circle cx="300" cy="300" r="128" fill="#fff4dc"/>${drawRidges(['#4fb0ad', '#2f8f9d', '#1f6c85', '#174e6b', '#10344f'], 345, 11, 52)}`,
  moon: () =>
    drawSky('#0c1445', '#2b3a8f', '#7d6bc4') +
    repeatShape(
      46,
      (index) =>
        `<circle cx="${(index * index * 37) % 600}" cy="${(index * 89) % 380}" r="${1 + (index % 3) / 2}" fill="#fff" opacity=".7"/>`,
    ) +
    '<circle cx="390" cy="200" r="88" fill="#fdf3cf"/><rect y="410" width="600" height="190" fill="#0a1038"/>' +
    repeatShape(
      8,
      (index) =>
        `<rect x="${310 + index * 8 + (index % 2) * 12}" y="${428 + index * 20}" width="${150 - index * 17}" height="6" rx="3" fill="#fdf3cf" opacity="${0.9 - index / 10}"/>`,
    ) +
    '<path d="M80 386H250L232 412H96ZM118 364H212V388H118ZM150 344H168V366H150Z" fill="#0a1038"/>' +
    repeatShape(
      5,
      (index) => `<rect x="${127 + index * 17}" y="372" width="8" height="7" fill="#ffd166"/>`,
    ),
  tiles: () => repeatShape(9, drawTile),
  leaves: () =>
    drawSky('#0b3327', '#14563b') +
    drawFrond(90, -8, '#1f7a4d') +
    drawFrond(540, 4, '#2c9460') +
    drawFrond(270, 9, '#b5e48c'),
  arch: () =>
    `${drawSky('#efe3d0', '#e4d0b5')}<path d="M170 470V240A130 130 0 0 1 430 240V470Z" fill="#9c2f2a"/><path d="M225 470V255A75 75 0 0 1 375 255V470Z" fill="#22201f"/>
    <circle cx="300" cy="272" r="30" fill="#f2b84b"/><rect y="470" width="600" height="130" fill="#22201f"/><path d="M225 470H375L500 600H180Z" fill="#f2b84b"/>`,
  rings: () =>
    drawSky('#16052e', '#3a0a56') +
    repeatShape(
      30,
      (index) =>
        `<ellipse cx="300" cy="300" rx="236" ry="88" transform="rotate(${index * 6} 300 300)" fill="none" stroke="hsl(${(290 + 90 * Math.sin((index / 30) * Math.PI)) % 360}, 95%, 66%)" stroke-width="2.2"/>`,
    ),
  mountains: () =>
    `${drawSky('#f6efe6', '#f5dcdc', '#f5dcdc')}<circle cx="430" cy="150" r="62" fill="#d8433b"/>${drawRidges(['#cfdbd9', '#a3bcbd', '#6f969e', '#3f6577', '#223e52'], 260, 42, 66)}`,
  dunes: () =>
    `${drawSky('#1f9fb5', '#bfe6dd', '#bfe6dd')}<circle cx="150" cy="130" r="44" fill="#fffbe8"/>${drawRidges(['#f7cf8a', '#efa95a', '#dd7f3c', '#a94f2b'], 280, 40, 130)}`,
  keys: () =>
    `${drawSky('#1f5fd6', '#143f9c')}<circle cx="430" cy="165" r="96" fill="#ffc53d"/><g transform="rotate(-14 300 450)">` +
    repeatShape(
      10,
      (index) =>
        `<rect x="${index * 78 - 90}" y="330" width="72" height="380" rx="6" fill="#f7f1e3"/>`,
    ) +
    [1, 2, 4, 5, 6, 8, 9]
      .map(
        (index) =>
          `<rect x="${index * 78 - 115}" y="328" width="44" height="160" rx="5" fill="#101828"/>`,
      )
      .join('') +
    '</g>',
  spotlight: () =>
    repeatShape(
      12,
      (index) =>
        `<rect x="${index * 50}" width="51" height="600" fill="${index % 2 === 0 ? '#8f1236' : '#7a0d2e'}"/>`,
    ) +
    `<circle cx="300" cy="280" r="190" fill="#f7b9a8"/><rect x="252" y="150" width="96" height="170" rx="48" fill="#2b0a18"/>
     <path d="M226 262A74 80 0 0 0 374 262M300 344V600" fill="none" stroke="#2b0a18" stroke-width="14" stroke-linecap="round"/>` +
    repeatShape(
      4,
      (index) =>
        `<rect x="270" y="${190 + index * 24}" width="60" height="8" rx="4" fill="#f7b9a8"/>`,
    ),
  stripes: () =>
    drawSky('#fbe8c4', '#fbe8c4') +
    ['#5b2a17', '#b23c17', '#ea6a1c', '#f6a623', '#f9cf58']
      .map(
        (color, index) =>
          `<path d="M${110 + index * 58} 600V400A${290 - index * 58} ${290 - index * 58} 0 0 1 400 ${110 + index * 58}H600" fill="none" stroke="${color}" stroke-width="59"/>`,
      )
      .join(''),
  pines: () =>
    `${drawSky('#3d5a98', '#a9c6e8', '#f3e3e6')}<circle cx="170" cy="150" r="48" fill="#fff"/>${drawRidges(['#dbe8f6', '#f7fbff'], 400, 18, 120)}` +
    drawPine(120, 420, 0.7, '#5f86a8') +
    drawPine(500, 450, 1.1, '#33597c') +
    drawPine(350, 500, 1.9, '#16324f'),
  record: () =>
    `${drawSky('#d9482b', '#b52f24')}<circle cx="380" cy="360" r="300" fill="#1b1718"/>` +
    repeatShape(
      8,
      (index) =>
        `<circle cx="380" cy="360" r="${130 + index * 21}" fill="none" stroke="#3d3536" stroke-width="3"/>`,
    ) +
    '<circle cx="380" cy="360" r="100" fill="#f5dfae"/><circle cx="380" cy="360" r="12" fill="#1b1718"/><path d="M60 0V250L190 420" fill="none" stroke="#f5dfae" stroke-width="16" stroke-linecap="round" stroke-linejoin="round"/>',
  lighthouse: () =>
    drawSky('#14284b', '#3f6591', '#f0b48a') +
    '<path d="M390 168L0 70V250ZM390 168L600 120V210Z" fill="#fff3c4" opacity="0.4"/>' +
    '<path d="M366 196H414L434 450H346Z" fill="#f7f1e5"/><path d="M362 250H418L422 300H358ZM354 350H426L430 400H350ZM362 150L390 120L418 150Z" fill="#c8452f"/>' +
    '<rect x="370" y="150" width="40" height="36" fill="#ffe28a"/><rect x="356" y="186" width="68" height="10" fill="#14213a"/>' +
    '<path d="M230 520L300 452L380 432L470 446L560 520Z" fill="#14213a"/>' +
    drawRidges(['#27507a', '#1b3c61', '#112947'], 490, 8, 34),
  shorePortrait: () =>
    `${drawSky('#f4a582', '#ffe3bf')}<circle cx="470" cy="190" r="70" fill="#fff4dc"/>${drawRidges(['#4fb0ad', '#2f8f9d', '#1f6c85'], 370, 9, 52)}` +
    drawSinger(
      '#f2c4a0',
      '#10344f',
      '<path d="M186 280C176 110 424 110 414 280Q410 380 444 470H156Q190 380 186 280Z" fill="#7a3418"/>',
      '<path d="M214 280C200 140 400 140 386 280Q366 226 322 206Q284 252 214 280Z" fill="#7a3418"/>',
    ),
  stagePortrait: () =>
    `${drawSky('#0f5c5c', '#0a3a42')}<circle cx="300" cy="270" r="226" fill="#f6b73c"/>` +
    drawSinger(
      '#96583a',
      '#b3203f',
      '<circle cx="300" cy="226" r="142" fill="#1f1210"/>',
      '<path d="M216 256C210 150 390 150 384 256Q300 180 216 256Z" fill="#1f1210"/><g fill="none" stroke="#fff1c9" stroke-width="6"><circle cx="218" cy="330" r="24"/><circle cx="382" cy="330" r="24"/></g>',
    ),
};

export type CoverName = keyof typeof COVER_SHAPES;

export function drawCover(name: CoverName): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800" viewBox="0 0 600 600">${COVER_SHAPES[name]()}</svg>`;
}
