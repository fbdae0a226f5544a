export interface ClubKit {
  pattern: 'plain' | 'hoops' | 'stripes' | 'band' | 'sash';
  baseColor: string;
  trimColor: string;
}

const WHITE = '#F4F4F5';
const BLACK = '#1A1A1D';
const RED = '#D8222A';
const GREEN = '#138A48';
const BLUE = '#2454D6';

const KITS_BY_ABBREVIATION: Record<string, ClubKit> = {
  BAH: { pattern: 'band', baseColor: WHITE, trimColor: BLUE },
  BOT: { pattern: 'stripes', baseColor: WHITE, trimColor: BLACK },
  CAM: { pattern: 'stripes', baseColor: BLACK, trimColor: WHITE },
  CAP: { pattern: 'sash', baseColor: RED, trimColor: BLACK },
  CEA: { pattern: 'stripes', baseColor: BLACK, trimColor: WHITE },
  CFC: { pattern: 'band', baseColor: WHITE, trimColor: GREEN },
  CHA: { pattern: 'plain', baseColor: GREEN, trimColor: WHITE },
  COR: { pattern: 'plain', baseColor: WHITE, trimColor: BLACK },
  CRU: { pattern: 'plain', baseColor: BLUE, trimColor: WHITE },
  FLA: { pattern: 'hoops', baseColor: RED, trimColor: BLACK },
  FLU: { pattern: 'stripes', baseColor: '#8E1B3A', trimColor: GREEN },
  FOR: { pattern: 'hoops', baseColor: BLUE, trimColor: RED },
  GRE: { pattern: 'stripes', baseColor: '#2A9DDB', trimColor: BLACK },
  INT: { pattern: 'plain', baseColor: RED, trimColor: WHITE },
  JUV: { pattern: 'stripes', baseColor: GREEN, trimColor: WHITE },
  MIR: { pattern: 'plain', baseColor: '#F7D117', trimColor: GREEN },
  PAL: { pattern: 'plain', baseColor: GREEN, trimColor: WHITE },
  RBB: { pattern: 'plain', baseColor: WHITE, trimColor: RED },
  REM: { pattern: 'plain', baseColor: '#1B2A5C', trimColor: WHITE },
  SAN: { pattern: 'plain', baseColor: WHITE, trimColor: BLACK },
  SAO: { pattern: 'band', baseColor: WHITE, trimColor: RED },
  SPT: { pattern: 'hoops', baseColor: BLACK, trimColor: RED },
  VAS: { pattern: 'sash', baseColor: BLACK, trimColor: WHITE },
  VIT: { pattern: 'band', baseColor: BLACK, trimColor: RED },
};

const UNKNOWN_CLUB_KIT: ClubKit = { pattern: 'plain', baseColor: '#767683', trimColor: WHITE };

export function getClubKit(abbreviation = ''): ClubKit {
  return KITS_BY_ABBREVIATION[abbreviation] ?? UNKNOWN_CLUB_KIT;
}
