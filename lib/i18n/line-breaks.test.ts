import { abbreviateLongWords, bindDetailNumbers } from './line-breaks';

describe('bindDetailNumbers', () => {
  it('binds a number to the word after it', () => {
    expect(bindDetailNumbers('1 set · 600 kg')).toBe('1\u00a0set · 600\u00a0kg');
  });

  it('binds an ordinal to its month', () => {
    expect(bindDetailNumbers('Aktuell · 11. Jan.')).toBe('Aktuell · 11.\u00a0Jan.');
  });

  it('binds a final number to the word before it', () => {
    expect(bindDetailNumbers('Full Body · Day 2')).toBe('Full Body · Day\u00a02');
  });

  it('binds a load to its reps', () => {
    expect(bindDetailNumbers('Set 1 · 140 kg × 5')).toContain('140\u00a0kg\u00a0×\u00a05');
  });

  it('does not change a sentence', () => {
    expect(bindDetailNumbers('Try 80 kg')).toBe('Try 80 kg');
  });
});

describe('abbreviateLongWords', () => {
  it('shortens a word of more than six letters', () => {
    expect(abbreviateLongWords('Ganzkörper A')).toBe('Ganzk. A');
  });

  it('keeps a word of six letters', () => {
    expect(abbreviateLongWords('Rücken B')).toBe('Rücken B');
  });

  it('keeps an Arabic word', () => {
    expect(abbreviateLongWords('القرفصاء')).toBe('القرفصاء');
  });
});
