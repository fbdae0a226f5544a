export type ShirtPattern = 'plain' | 'hoops' | 'stripes' | 'band' | 'sash';

export interface Club {
  id: number;
  abbreviation: string;
  name: string;
  stadium: string;
  pattern: ShirtPattern;
  primaryColor: string;
  secondaryColor: string;
}

const RED = '#d7232e';
const GREEN = '#12874a';
const BLUE = '#2456d6';
const BLACK = '#1b1b1f';
const WHITE = '#f4f4f5';

const CLUB_ROWS = [
  [262, 'FLA', 'Flamengo', 'Maracanã', 'hoops', RED, BLACK],
  [263, 'BOT', 'Botafogo', 'Nilton Santos', 'stripes', BLACK, WHITE],
  [264, 'COR', 'Corinthians', 'Arena de Itaquera', 'plain', WHITE, BLACK],
  [265, 'BAH', 'Bahia', 'Fonte Nova', 'band', WHITE, BLUE],
  [266, 'FLU', 'Fluminense', 'Maracanã', 'stripes', '#8c1538', GREEN],
  [267, 'VAS', 'Vasco', 'São Januário', 'sash', BLACK, WHITE],
  [275, 'PAL', 'Palmeiras', 'Palestra Itália', 'plain', GREEN, WHITE],
  [276, 'SAO', 'São Paulo', 'Morumbi', 'band', WHITE, RED],
  [277, 'SAN', 'Santos', 'Vila Belmiro', 'stripes', WHITE, BLACK],
  [280, 'RBB', 'Bragantino', 'Nabi Abi Chedid', 'plain', WHITE, RED],
  [282, 'CAM', 'Atlético-MG', 'Arena do Galo', 'stripes', BLACK, WHITE],
  [283, 'CRU', 'Cruzeiro', 'Mineirão', 'plain', BLUE, WHITE],
  [284, 'GRE', 'Grêmio', 'Arena do Grêmio', 'stripes', '#2b9fe0', BLACK],
  [285, 'INT', 'Internacional', 'Beira-Rio', 'plain', RED, WHITE],
  [287, 'VIT', 'Vitória', 'Barradão', 'band', RED, BLACK],
  [293, 'CAP', 'Athletico-PR', 'Arena da Baixada', 'sash', RED, BLACK],
  [294, 'CFC', 'Coritiba', 'Couto Pereira', 'band', WHITE, GREEN],
  [315, 'CHA', 'Chapecoense', 'Arena Condá', 'sash', GREEN, WHITE],
  [364, 'REM', 'Remo', 'Mangueirão', 'plain', '#1d3270', WHITE],
  [2305, 'MIR', 'Mirassol', 'Maião', 'plain', '#f6cf1d', GREEN],
] as const;

export const CLUBS: Club[] = CLUB_ROWS.map(
  ([id, abbreviation, name, stadium, pattern, primaryColor, secondaryColor]) => ({
    id,
    abbreviation,
    name,
    stadium,
    pattern,
    primaryColor,
    secondaryColor,
  }),
);
