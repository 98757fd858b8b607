import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';

export interface SeedFile {
  name: string;
  createContent: () => Buffer | Promise<Buffer>;
}

interface LandscapeColors {
  sky: string;
  horizon: string;
  farRidge: string;
  nearRidge: string;
}

function drawLandscape({ sky, horizon, farRidge, nearRidge }: LandscapeColors): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1500" height="900" viewBox="0 0 100 60">
    <linearGradient id="sky" x2="0" y2="0.8">
      <stop stop-color="${sky}"/><stop offset="1" stop-color="${horizon}"/>
    </linearGradient>
    <rect width="100" height="60" fill="url(#sky)"/>
    <circle cx="69" cy="35" r="7.5" fill="#FFE8C8"/>
    <path d="M0 44 22 25 41 42 55 34 100 48V60H0Z" fill="${farRidge}"/>
    <path d="M0 52 30 43 65 53 100 42V60H0Z" fill="${nearRidge}"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}

function drawPdf(lines: string[]): Promise<Buffer> {
  const document = new PdfDocument({ size: 'A4' });
  document.fontSize(14).text(lines.join('\n'), { lineGap: 6 }).end();
  return buffer(document);
}

const GRADE_COLORS: LandscapeColors[] = [
  { sky: '#7C74A0', horizon: '#F2AC7C', farRidge: '#4B4B7A', nearRidge: '#262B4D' },
  { sky: '#8A8068', horizon: '#6FD6D0', farRidge: '#64492A', nearRidge: '#2B1E10' },
  { sky: '#82906A', horizon: '#CDD46A', farRidge: '#6A4478', nearRidge: '#3A2048' },
  { sky: '#8A80A8', horizon: '#F9A0D0', farRidge: '#1F5A5A', nearRidge: '#0C3430' },
  { sky: '#4FA3DC', horizon: '#DDF1F7', farRidge: '#5E9486', nearRidge: '#2B5D4F' },
  { sky: '#1B2447', horizon: '#C0607A', farRidge: '#33305C', nearRidge: '#151730' },
];

export const COLOR_GRADES: SeedFile[] = GRADE_COLORS.map((colors, index) => ({
  name: `Grade ${index + 1}.jpg`,
  createContent: () => drawLandscape(colors),
}));

export const SEED_FILES = {
  finalFrame: {
    name: 'Final frame.jpg',
    createContent: () =>
      drawLandscape({
        sky: '#3B5291',
        horizon: '#F2AC7C',
        farRidge: '#4B4B7A',
        nearRidge: '#262B4D',
      }),
  },
  mountainView: {
    name: 'Sunday hike.jpg',
    createContent: () =>
      drawLandscape({
        sky: '#4FA3DC',
        horizon: '#DDF1F7',
        farRidge: '#5E9486',
        nearRidge: '#2B5D4F',
      }),
  },
  shotList: {
    name: 'Shot list.pdf',
    createContent: () =>
      drawPdf([
        'Launch film: shot list',
        '010 Valley, wide',
        '020 Ridge, slow pan',
        '030 Sunset, hold',
      ]),
  },
  storyboard: {
    name: 'Storyboard-v4.pdf',
    createContent: () =>
      drawPdf([
        'Storyboard, version 4',
        '1. Dawn in the valley',
        '2. The climb',
        '3. Title over the sunset',
      ]),
  },
} satisfies Record<string, SeedFile>;
