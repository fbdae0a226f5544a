export interface Article {
  id: number;
  title: string;
  ageMinutes: number;
  /** Null for an article without an image. */
  illustration: 'stadium' | 'tactics' | 'chart' | null;
}

const ARTICLE_ROWS = [
  [12, 'stadium', 'Domingo de casa cheia: veja quem já mitou e quem ainda entra em campo'],
  [48, 'chart', 'Poucas cartoletas? Quem custa menos de C$ 5 e deve subir de preço'],
  [75, 'stadium', 'São Paulo treina com três zagueiros e faz mistério sobre o ataque'],
  [180, 'stadium', 'Flamengo deve poupar titulares no meio da semana'],
  [250, 'tactics', 'Banco bem montado salva a rodada: saiba quem deixar na reserva'],
  [320, 'stadium', 'Defesa do Cruzeiro vira a queridinha de quem busca saldo de gols'],
  [480, null, 'Tabela das próximas rodadas tem dois jogos com horário alterado'],
  [610, 'stadium', 'Palmeiras aposta na base e relaciona três garotos'],
  [900, 'chart', 'Desarmes & assistências: os meias mais regulares do campeonato'],
  [1300, 'stadium', 'Técnico do Grêmio elogia o elenco: "Ninguém tem lugar cativo"'],
  [1600, 'tactics', '4-3-3 ou 3-4-3? O que os números dizem sobre cada esquema'],
  [2100, 'stadium', 'Mirassol confia na força em casa para subir na tabela'],
  [2900, 'stadium', 'Média de público cresce e returno começa com recorde'],
  [3500, 'stadium', 'Lateral do Vasco volta a treinar e vira dúvida'],
  [4400, 'chart', 'Capitão atacante ou meia? Compare as médias da temporada'],
] as const;

export const ARTICLES: Article[] = ARTICLE_ROWS.map(([ageMinutes, illustration, title], index) => ({
  id: index + 1,
  title,
  ageMinutes,
  illustration,
}));
