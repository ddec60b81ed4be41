import { getWordFitScale } from './wordFit';

describe('getWordFitScale', () => {
  it('allows 200% for short words at a lineWidth of 200', () => {
    expect(getWordFitScale('Insulin for Miso', 15, 200)).toBeGreaterThanOrEqual(2);
  });

  it('limits the scale by the longest word', () => {
    expect(getWordFitScale('Methylprednisolone oral solution', 15, 200)).toBeCloseTo(1.35);
  });

  it('allows 200% for the same word at a lineWidth of 310', () => {
    expect(getWordFitScale('Methylprednisolone oral solution', 15, 310)).toBeGreaterThanOrEqual(2);
  });

  it('ends a word after a hyphen', () => {
    expect(getWordFitScale('Amoxicillin-clavulanate', 15, 200)).toBe(getWordFitScale('Amoxicillin-', 15, 200));
  });

  it('allows 200% beside a word that cannot fit', () => {
    expect(getWordFitScale('See https://vet.example.com/insulin', 15, 200)).toBeGreaterThanOrEqual(2);
  });

  it('returns at least 1, the minimum of maxFontSizeMultiplier', () => {
    expect(getWordFitScale('x'.repeat(18), 28, 200)).toBe(1);
  });

  it('returns a finite scale for empty text', () => {
    expect(Number.isFinite(getWordFitScale('', 15, 200))).toBe(true);
  });
});
