const { pickGlyphs } = require('../../bundling/trim-fonts');

const glyphs = { bed: 1, 'bed-outline': 2, 'bed-king': 3, heart: 4, map: 5 };

describe('the icons that a release keeps', () => {
  it('keeps each quoted name, and its outlined twin', () => {
    const sources = [`<Icon name="heart" />`, `const ICONS = ['bed', 'x'];`];
    expect(pickGlyphs({ glyphs, sources })).toEqual({
      bed: 1,
      'bed-outline': 2,
      heart: 4,
    });
  });

  it('drops a name that is only an identifier or part of a phrase', () => {
    const sources = [`rooms.map(toCard); t('a bed here')`, 'export {};'];
    expect(pickGlyphs({ glyphs, sources })).toEqual({});
  });
});
