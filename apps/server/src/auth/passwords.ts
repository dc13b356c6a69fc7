import { hash, verify } from '@node-rs/argon2';

const COSTS = {
  // OWASP's setting for Argon2id: 19 MiB, two passes.
  full: { memoryCost: 19_456, timeCost: 2 },
  cheap: { memoryCost: 8, timeCost: 1 },
};
export type PasswordCost = keyof typeof COSTS;

export function passwordHasher(cost: PasswordCost) {
  // Keyboards differ in how they compose accented letters.
  const hashPassword = (password: string) => hash(password.normalize('NFKC'), COSTS[cost]);
  return {
    hash: hashPassword,
    /** Takes as long without a stored hash as with one. */
    async matches(stored: string | null | undefined, password: string) {
      if (stored) return verify(stored, password.normalize('NFKC'));
      await hashPassword(password);
      return false;
    },
  };
}
export type PasswordHasher = ReturnType<typeof passwordHasher>;
