import { getInviteLink, parseInviteLink } from './inviteLink';

it('reads the code back from its link', () => {
  expect(parseInviteLink(getInviteLink('AB2CD3EF'))).toBe('AB2CD3EF');
});

it.each(['dosetail://join/ab2c-d3ef', 'dosetail://join/AB2CD3EF/', 'dosetail://join/AB2CD3EF?source=chat'])(
  'normalizes the code of %s',
  (url) => {
    expect(parseInviteLink(url)).toBe('AB2CD3EF');
  },
);

it.each(['dosetail://', 'dosetail://join/', 'dosetail://join/SHORT', 'dosetail://pets/AB2CD3EF'])(
  'ignores %s',
  (url) => {
    expect(parseInviteLink(url)).toBeNull();
  },
);
