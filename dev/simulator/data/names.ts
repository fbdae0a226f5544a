function splitList(text: string): string[] {
  return text.split(',').map((entry) => entry.trim());
}

export const PLAYER_FIRST_NAMES = splitList(`
  Alan, André, Arthur, Breno, Bruno, Caio, Cauã, Danilo, Davi, Diego, Douglas, Éder, Émerson,
  Fábio, Felipe, Gabriel, Gustavo, Heitor, Igor, Ítalo, João, Jonas, Kaique, Léo, Luan, Lucas,
  Marcos, Matheus, Murilo, Natan, Otávio, Paulo, Rafael, Renan, Ruan, Samuel, Thiago, Vitor, Yuri`);

export const PLAYER_NICKNAMES = splitList(`
  Juninho, Paulinho, Pedrinho, Marquinhos, Cacá, Dedé, Tinga, Betão, Zé Ivo, Nenê, Tetê, Formiga,
  Cearense, Carioca, Mineiro, Gaúcho, Paraíba, Baiano, Careca, Magrão, Serginho, Toninho, Vavá,
  Didi, Guga, Kiko, Lelê, Nando, Pipico, Rafinha, Tuta, Vitinho, Xandão, Biel, Cadu, Dodô, Edinho,
  Fabinho, Gegê, Jajá, Luizão, Maranhão, Netinho, Pituca, Rominho, Tiquinho, Wandinho, Zeca`);

export const OWNER_FIRST_NAMES = splitList(`
  Aline, Ana, Beto, Cadu, Carol, Dani, Edu, Fê, Gabi, Guga, Isa, Jô, Ju, Lari, Lu, Malu, Marcão,
  Mari, Neto, Pati, Pedro, Renata, Rô, Sérgio, Tati, Téo, Vini, Wesley`);

export const SURNAMES = splitList(`
  Almeida, Amaral, Araújo, Assunção, Azevedo, Barbosa, Barros, Borges, Braga, Brandão, Campos,
  Cardoso, Conceição, Correia, Dantas, Dias, Duarte, Falcão, Farias, Fonseca, Freitas, Furtado,
  Galvão, Gomes, Guimarães, Leal, Lima, Macedo, Magalhães, Matos, Medeiros, Mendonça, Moura,
  Nogueira, Pacheco, Paixão, Peixoto, Queiroz, Ramos, Rangel, Rocha, Sales, Sampaio, Simões,
  Tavares, Teles, Valente, Viana, Xavier`);

export const TEAM_NAME_PREFIXES = splitList(`
  Unidos, Amigos, Boleiros, Craques, Leões, Águias, Lobos, Gigantes, Guerreiros, Mitos, Reis,
  Feras, Piratas, Magos, Corujas, Jacarés, Tubarões, Capivaras, Veteranos, Artilheiros, Canhotos,
  Corneteiros, Peladeiros, Imortais`);

export const TEAM_NAME_ORIGINS = splitList(`
  da Várzea, do Bairro, da Serra, do Cerrado, da Baixada, do Sertão, da Praia, do Morro, da Lapa,
  do Churrasco, da Resenha, do Pagode, da Esquina, do Terrão, da Madrugada, do Pantanal, da Ilha,
  do Litoral, da Garoa, do Agreste`);

export const TEAM_NAME_SUFFIXES = splitList('FC, EC, SC, AC, United, Futebol Clube');

/** Team name and owner of ids 1 to 16. Every higher id has generated names. */
export const FIXED_TEAM_NAMES = [
  ['Tigres da Vila', 'Rafa Moreira'],
  ['Resenha United', 'Bia Carvalho'],
  ['Perna de Pau FC', 'Dudu Nunes'],
  ['Chama o VAR', 'Camila Reis'],
  ['Galácticos do Zé', 'Zé Henrique'],
  ['Canela de Vidro', 'Thiago Lopes'],
  ['Atlético Sofá', 'Nanda Prado'],
  ['Retranca Raiz', 'Seu Osvaldo'],
  ['Pipoca Mecânica', 'Léo Batista'],
  ['Tigre de Bengala EC', 'Marina Teles'],
  [
    '🔥 Associação Atlética Inimigos da Bola e Amigos do Churrasco ⚽🏆',
    'Maria Eduarda Albuquerque de Vasconcelos',
  ],
  ['Esqueci de Escalar', 'Beto Sampaio'],
  ['Tigre do Vale', 'Ju Furtado'],
  ['Olho de Tigre FC', 'Vini Rangel'],
  ['Tigres do Cerrado', 'Tati Queiroz'],
  ['Real Tigre Paulistão', 'Neto Galvão'],
] as const;

export const TEAM_IDS = { longName: 11, noLineup: 12 };
