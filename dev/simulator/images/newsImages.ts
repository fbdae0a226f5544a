import { range } from 'es-toolkit';
import { CLUBS } from '../data/clubs';
import type { Article } from '../data/articles';
import { createRandom, getCyclicItem, pickItem } from '../model/random';
import { drawShirt } from './clubImages';
import { drawSvg } from './svg';

const WIDTH = 320;
const HEIGHT = 180;
const SPECTATOR_COUNT = 500;
const SPECTATOR_COLORS = ['#e2e8f0', '#64748b', '#c4f135', '#475b8f', '#94a3b8'];
const BACKGROUND_COLORS = ['#1e2a52', '#43434d', '#134450', '#4a2430'];

function drawBackground(color: string): string {
  return `<rect width="${WIDTH}" height="${HEIGHT}" fill="${color}"/>`;
}

function drawStadium(articleId: number): string {
  const random = createRandom('stadium', articleId);
  const spectators = range(SPECTATOR_COUNT).map(
    () =>
      `<circle cx="${Math.round(random() * WIDTH)}" cy="${Math.round(70 + random() * 36)}" r="1.1" fill="${pickItem(random, SPECTATOR_COLORS)}"/>`,
  );
  const floodlights = [48, 272].map(
    (x) => `<path d="M${x} 32l-52 78h104Z" fill="#fff" opacity=".07"/>
      <path d="M${x} 34V66" stroke="#475b8f" stroke-width="2"/>
      <rect x="${x - 13}" y="26" width="26" height="10" rx="3" fill="#fbffd9"/>`,
  );
  return `${drawBackground('#0e1a2e')}<path d="M0 58Q160 78 320 58V110H0Z" fill="#1d2a4d"/>
    ${spectators.join('')}${floodlights.join('')}
    <path d="M0 110H320V180H0Z" fill="#1f7a41"/><path d="M0 120H320V134H0ZM0 150H320V170H0Z" opacity=".12"/>
    <path d="M0 113H320M92 113L66 142H254L228 113M128 142Q160 160 192 142M134 113V92H186V113" fill="none" stroke="#fff" stroke-width="1.6"/>`;
}

function drawTacticsBoard(): string {
  const markers = [1, 4, 3, 3].flatMap((playerCount, lineIndex) =>
    range(playerCount).map(
      (index) =>
        `<circle cx="${64 + lineIndex * 58}" cy="${90 + (index - (playerCount - 1) / 2) * 32}" r="8" fill="#c4f135"/>`,
    ),
  );
  return `${drawBackground('#17492c')}
    <g fill="none" stroke="#fff" stroke-width="2" opacity=".4"><circle cx="160" cy="90" r="24"/>
    <path d="M46 22H274V158H46ZM160 22V158M46 56H82V124H46M274 56H238V124H274"/></g>${markers.join('')}`;
}

function drawChart(articleId: number): string {
  const random = createRandom('chart', articleId);
  const bars = range(6).map((index) => {
    const height = Math.round(24 + index * 14 + random() * 24);
    return `<rect x="${68 + index * 32}" y="${150 - height}" width="24" height="${height}" rx="5" fill="#c4f135" opacity="${(index + 3) / 8}"/>`;
  });
  return drawBackground(getCyclicItem(BACKGROUND_COLORS, articleId)) + bars.join('');
}

const ILLUSTRATIONS = { stadium: drawStadium, tactics: drawTacticsBoard, chart: drawChart };

/** Draws the shirt of the first club that the title names, else the article's illustration. */
export function drawNewsImage({ id, title, illustration }: Article): string {
  const club = CLUBS.find(({ name }) => title.includes(name));
  const content = club
    ? `${drawBackground(getCyclicItem(BACKGROUND_COLORS, id))}<circle cx="160" cy="90" r="78" fill="#fff" opacity=".08"/>
      <g transform="translate(96 26) scale(2)">${drawShirt(club)}</g>`
    : ILLUSTRATIONS[illustration ?? 'stadium'](id);
  return drawSvg(WIDTH, HEIGHT, content);
}
