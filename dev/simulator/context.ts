import type { TokenStore } from './model/tokenStore';
import type { Game } from './model/types';

export interface SimulatorContext {
  game: Game;
  tokens: TokenStore;
  /** The base of the image and page URLs in responses, which a phone must be able to reach. */
  publicUrl: string;
}
