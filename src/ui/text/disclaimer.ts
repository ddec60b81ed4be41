export const DISCLAIMER =
  "Dosetail is a personal organizer. It is not a veterinary device and gives no medical advice. Always follow your vet's instructions.";
