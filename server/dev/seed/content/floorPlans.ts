const FILL_BY_USE = { session: '#D2F5EC', hall: '#E1EAFF', service: '#FFF0C7' };

type Area = [
  label: string,
  use: keyof typeof FILL_BY_USE,
  x: number,
  y: number,
  width: number,
  height: number,
];

function createFloorPlanSvg(title: string, areas: Area[]): string {
  const shapes = areas.map(
    ([label, use, x, y, width, height]) => `
      <rect x="${x}" y="${y}" width="${width}" height="${height}" rx="10" fill="${FILL_BY_USE[use]}" stroke="#48686B" stroke-width="2"/>
      <text x="${x + width / 2}" y="${y + height / 2 + 7}" text-anchor="middle" font-size="${use === 'service' ? 16 : 21}">${label}</text>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 800 600"
      font-family="sans-serif" font-weight="bold" fill="#0C2F33">
    <rect width="800" height="600" fill="#FFFFFF"/>
    <text x="30" y="48" font-size="24">${title}</text>
    <path d="M756 50l10-28 10 28-10-7z"/><text x="730" y="46" font-size="16">N</text>
    <rect x="28" y="68" width="744" height="504" rx="18" fill="#F4F7F7" stroke="#0C2F33" stroke-width="4"/>
    ${shapes.join('')}
  </svg>`;
}

export const LOBBY_LEVEL_SVG = createFloorPlanSvg('Lobby level', [
  ['Exhibit Hall', 'hall', 44, 84, 440, 280],
  ['State Room', 'session', 500, 84, 256, 170],
  ['Grand Staircase', 'service', 500, 270, 256, 94],
  ['Registration', 'service', 44, 420, 190, 136],
  ['Hotel Lobby', 'hall', 250, 420, 320, 136],
  ['Elevators', 'service', 586, 420, 170, 60],
  ['Restrooms', 'service', 586, 496, 170, 60],
]);

export const CONFERENCE_LEVEL_SVG = createFloorPlanSvg('Second floor', [
  ['Grand Ballroom', 'hall', 44, 84, 440, 280],
  ['Lakeshore Room', 'session', 540, 84, 216, 132],
  ['Michigan Room', 'session', 540, 232, 216, 132],
  ['Wabash Room', 'session', 44, 420, 250, 136],
  ['Grand Staircase', 'service', 310, 420, 260, 136],
  ['Elevators', 'service', 586, 420, 170, 60],
  ['Restrooms', 'service', 586, 496, 170, 60],
]);
