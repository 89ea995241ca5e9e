import {
  APP_SCHEME,
  buildGameLinkPath,
  type CoveredGameResponse,
  getTeam,
  LEAGUES,
  type Team,
} from '@freshice/api-contract';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { COVERED_ICON, renderJersey } from './drawings.ts';
import { html, type Html } from './html.ts';
import { PAGE_STYLES } from './page-styles.ts';

/** The page and its preview tags show only the league, the teams and the date. */
export function renderLinkPage({ game, teams }: CoveredGameResponse, publicUrl?: string): string {
  const homeTeam = getTeam(teams, game.homeTeamId);
  const awayTeam = getTeam(teams, game.awayTeamId);
  const matchup = `${awayTeam.name} at ${homeTeam.name}`;
  const date = format(parseISO(game.gameDay), 'EEEE d MMMM yyyy');
  const linkPath = buildGameLinkPath(game.leagueId, game.id);

  const head = html`
    <title>${matchup} | Fresh Ice</title>
    <meta name="description" content="${date}" />
    <meta name="twitter:card" content="summary" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Fresh Ice" />
    <meta property="og:title" content="${matchup}" />
    <meta property="og:description" content="${date}" />
    ${publicUrl ? html`<meta property="og:url" content="${publicUrl}/${linkPath}" />` : ''}
  `;
  const content = html`
    <section class="frame matchup" aria-label="${matchup}">
      <span class="frame-label">${LEAGUES[game.leagueId].name}</span>
      ${renderTeam(homeTeam, 'Home')}
      <div class="column">
        <span class="cover">${COVERED_ICON}</span>
        <span class="label">Covered</span>
      </div>
      ${renderTeam(awayTeam, 'Away')}
    </section>
    <h1><time datetime="${game.gameDay}">${date}</time></h1>
    <a class="button" href="${APP_SCHEME}://${linkPath}">Open in Fresh Ice</a>
    <p>The result stays covered until you reveal it or finish the recap.</p>
  `;
  return renderDocument(head, content);
}

export function renderErrorPage(heading: string, explanation: string): string {
  const content = html`
    <section class="frame">
      <h1>${heading}</h1>
      <p>${explanation}</p>
    </section>
    <a class="button" href="${APP_SCHEME}://">Open Fresh Ice</a>
  `;
  return renderDocument(html`<title>${heading} | Fresh Ice</title>`, content);
}

function renderTeam(team: Team, side: 'Home' | 'Away'): Html {
  return html`<div class="column">
    ${renderJersey(team)}
    <span class="team-name">${team.shortName}</span>
    <span class="label">${side}</span>
  </div>`;
}

function renderDocument(head: Html, content: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        ${head} ${PAGE_STYLES}
      </head>
      <body>
        <main>
          <header>Fresh Ice</header>
          ${content}
          <footer>
            <p>
              Fresh Ice is not an official app of any league or team, and is not affiliated with
              them.
            </p>
          </footer>
        </main>
      </body>
    </html>`.markup;
}
