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
};

export type CoverName = keyof typeof COVER_SHAPES;

export function drawCover(name: CoverName): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800" viewBox="0 0 600 600">${COVER_SHAPES[name]()}</svg>`;
}
