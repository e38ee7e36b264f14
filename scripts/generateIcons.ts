import { chromium } from "@playwright/test";
import { MARK_PATHS, MARK_SIZE, MARK_STROKE_WIDTH } from "@/ui/markPaths";
import { findChromium } from "./chromium";

const CENTER = MARK_SIZE / 2;
const BLUE_SQUARE = `
  <linearGradient id="blue" x2="0" y2="1"><stop stop-color="#1D7DF0"/><stop offset="1" stop-color="#0847A8"/></linearGradient>
  <rect width="100%" height="100%" fill="url(#blue)"/>`;

function buildTintedCircle(color: string): string {
  return `<circle cx="${CENTER}" cy="${CENTER}" r="${CENTER}" fill="${color}" opacity="0.12"/>`;
}

// An adaptive icon is masked to its central two thirds.
const ICONS = [
  { name: "icon", size: 1024, color: "#FFFFFF", scale: 1.08, background: BLUE_SQUARE },
  { name: "adaptive-icon", size: 1024, color: "#FFFFFF", scale: 0.7, background: "" },
  { name: "notification-icon", size: 96, color: "#FFFFFF", scale: 1.4, background: "" },
  {
    name: "splash-light",
    size: 720,
    color: "#0A5FD0",
    scale: 1,
    background: buildTintedCircle("#0A5FD0"),
  },
  {
    name: "splash-dark",
    size: 720,
    color: "#5AA9FF",
    scale: 1,
    background: buildTintedCircle("#5AA9FF"),
  },
];

function buildSvg({ size, color, scale, background }: (typeof ICONS)[number]): string {
  return `
    <svg width="${size}" height="${size}" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}">
      ${background}
      <g transform="scale(${scale})" transform-origin="center">
        <path d="${MARK_PATHS.body}" fill="${color}"/>
        <g fill="none" stroke="${color}" stroke-width="${MARK_STROKE_WIDTH}" stroke-linecap="round">
          <path d="${MARK_PATHS.lines}"/>
          <path d="${MARK_PATHS.reflection}" opacity="0.5"/>
        </g>
      </g>
    </svg>`;
}

async function generateIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setContent(buildSvg(icon));
    await page.locator("svg").screenshot({ path: `assets/${icon.name}.png`, omitBackground: true });
  }
  await browser.close();
}

generateIcons();
