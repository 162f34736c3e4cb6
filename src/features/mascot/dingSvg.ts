export type Expression = 'happy' | 'thinking' | 'laughing' | 'sorry' | 'sleepy';

function drawLines(path: string): string {
  return `<path d="${path}" fill="none" stroke="#231942" stroke-width="2.8" stroke-linecap="round"/>`;
}

function drawEyes(offsetX: number, offsetY: number): string {
  return `
  <g transform="translate(${offsetX} ${offsetY})">
    <ellipse cx="37" cy="47" rx="3.8" ry="4.8" fill="#231942"/>
    <ellipse cx="59" cy="47" rx="3.8" ry="4.8" fill="#231942"/>
    <circle cx="38.2" cy="45.2" r="1.4" fill="#FFFFFF"/>
    <circle cx="60.2" cy="45.2" r="1.4" fill="#FFFFFF"/>
  </g>`;
}

const OPEN_MOUTH = '<path d="M40.5 53h15a7.5 8 0 0 1-15 0z" fill="#231942"/>';

const FACES: Record<Expression, string> = {
  happy: drawEyes(0, 0) + drawLines('M42 54.5q6 6.5 12 0'),
  thinking: drawEyes(3, -2.5) + drawLines('M46 57.5l8-1.5'),
  laughing: drawLines('M32.5 48q4.5-7 9 0M54.5 48q4.5-7 9 0') + OPEN_MOUTH,
  sorry: drawEyes(0, 2) + drawLines('M32 42l8-3M64 42l-8-3M44 58h8'),
  sleepy: drawLines('M32.5 47q4.5 5 9 0M54.5 47q4.5 5 9 0M46.5 57.5h3'),
};

/** Ding from the front. `npm run icons` renders the app icon and splash image from this markup. */
export function buildDingSvg(expression: Expression): string {
  return `
<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
  <rect x="23" y="78" width="14" height="14" rx="5" fill="#5A4F86"/>
  <rect x="59" y="78" width="14" height="14" rx="5" fill="#5A4F86"/>
  <rect x="7" y="41" width="7" height="15" rx="3.5" fill="#74AD00"/>
  <rect x="82" y="41" width="7" height="15" rx="3.5" fill="#74AD00"/>
  <path d="M12 46h72v4H12z" fill="#74AD00"/>
  <path d="M16 22A18 18 0 0 1 34 4h28a18 18 0 0 1 18 18v54a9 9 0 0 1-9 9H25a9 9 0 0 1-9-9z" fill="#93D500"/>
  <path d="M16.5 79h63a9 9 0 0 1-8.5 6H25a9 9 0 0 1-8.5-6z" fill="#74AD00"/>
  <path d="M22 22a11 11 0 0 1 11-11h30a11 11 0 0 1 11 11v2a4 4 0 0 1-4 4H26a4 4 0 0 1-4-4z" fill="#352A5C"/>
  <path d="M52 28l10-17h-8L44 28zM58 28l9.5-16.1-2.8-.8L55 28z" fill="#5A4F86"/>
  <rect x="22" y="34" width="52" height="31" rx="10" fill="#FFFFFF"/>
  <ellipse cx="30" cy="55" rx="3.6" ry="2.4" fill="#FFC2C7"/>
  <ellipse cx="66" cy="55" rx="3.6" ry="2.4" fill="#FFC2C7"/>
  ${FACES[expression]}
  <circle cx="27" cy="72" r="3.8" fill="#FFF6C9"/>
  <circle cx="69" cy="72" r="3.8" fill="#FFF6C9"/>
  <rect x="39" y="70" width="18" height="4" rx="2" fill="#352A5C"/>
</svg>`;
}
