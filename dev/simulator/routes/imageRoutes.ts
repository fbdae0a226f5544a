import { Hono } from 'hono';
import { ARTICLES } from '../data/articles';
import { CLUBS } from '../data/clubs';
import { drawClubShield, drawPlayerImage } from '../images/clubImages';
import { drawNewsImage } from '../images/newsImages';
import { drawLeaguePennant, drawTeamShield } from '../images/shields';
import { CLUB_IMAGE_PATH } from '../responses/market';

const IMAGE_HEADERS = {
  'Content-Type': 'image/svg+xml',
  'Cache-Control': 'public, max-age=3600',
  // The preview draws images on a canvas to capture the share card.
  'Access-Control-Allow-Origin': '*',
};

function buildImageResponse(svg: string): Response {
  return new Response(svg, { headers: IMAGE_HEADERS });
}

export function createImageRoutes(): Hono {
  return new Hono()
    .get('/images/teams/:teamId{[1-9][0-9]*}/shield.svg', (c) =>
      buildImageResponse(drawTeamShield(Number(c.req.param('teamId')))),
    )
    .get('/images/leagues/:leagueId{[0-9]+}/pennant.svg', (c) =>
      buildImageResponse(drawLeaguePennant(Number(c.req.param('leagueId')))),
    )
    .get('/images/news/:articleId/cover.svg', (c) => {
      const article = ARTICLES[Number(c.req.param('articleId')) - 1];
      return article ? buildImageResponse(drawNewsImage(article)) : c.notFound();
    })
    .get(`${CLUB_IMAGE_PATH}/:kind/:abbreviation/:size`, (c) => {
      const club = CLUBS.find(({ abbreviation }) => abbreviation === c.req.param('abbreviation'));
      const drawImage = c.req.param('kind') === 'escudos' ? drawClubShield : drawPlayerImage;
      return club ? buildImageResponse(drawImage(club)) : c.notFound();
    });
}
