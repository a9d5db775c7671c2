export const PROOF_KINDS = ['signature', 'photo', 'note', 'voice'];

/** The kinds of proof that the org's policy demands for Complete and that `proofs` lacks. */
export const missingProof = (policy, proofs) =>
  PROOF_KINDS.filter((kind) => policy[kind] && !proofs.some((proof) => proof.kind === kind));
