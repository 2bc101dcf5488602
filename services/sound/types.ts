export interface SoundService {
  playNewOrder(): void;
}
