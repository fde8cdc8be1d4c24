import { extractMagicToken, isEmailAddress, splitEmailList } from '@/lib/emails';

describe('isEmailAddress', () => {
  it.each(['ana@example.com', " rory.o'neill+u12@mail.example.com "])('accepts "%s"', (text) => {
    expect(isEmailAddress(text)).toBe(true);
  });

  it.each(['', 'ana', 'ana@example', 'ana@example..com', 'ana@@example.com', 'a na@example.com'])(
    'rejects "%s"',
    (text) => {
      expect(isEmailAddress(text)).toBe(false);
    },
  );
});

describe('splitEmailList', () => {
  it.each([
    ['commas', 'ana@example.com, ben@example.com,'],
    ['semicolons', 'ana@example.com;ben@example.com'],
    ['lines', 'ana@example.com\r\n\r\nben@example.com'],
    ['tabs', 'ana@example.com\tben@example.com'],
    ['display names', 'Ana Ruiz <ana@example.com>, "Hughes, Ben" <ben@example.com>'],
    ['quoted addresses', '"ana@example.com","ben@example.com"'],
    ['a duplicate in upper case', 'ana@example.com ben@example.com ANA@example.com'],
  ])('reads a list with %s', (_format, text) => {
    expect(splitEmailList(text)).toEqual(['ana@example.com', 'ben@example.com']);
  });

  it('keeps an invalid entry so that the form can name it', () => {
    expect(splitEmailList('ana@example.com, ben.example.com')).toContain('ben.example.com');
  });
});

describe('extractMagicToken', () => {
  const token = 'Zx9_k2-Lm4Qp7Rs1Tv8Wy3';
  const link = `https://club.example.com/magic?token=${token}`;

  it.each([
    ['a link', link],
    ['an app link', `ruckcall://magic?token=${token}`],
    ['a link with more parameters', `${link}&source=email`],
    ['a link inside a sentence', `Open <${link}>.`],
    [
      'a link wrapped by a mail scanner',
      `https://scanner.example.com/?url=${encodeURIComponent(link)}&id=1`,
    ],
    [
      'a link with a long host and no scheme',
      `riverside-rugby-club.example.com/magic?token=${token}`,
    ],
    ['the token alone', ` ${token}\n`],
  ])('reads %s', (_format, text) => {
    expect(extractMagicToken(text)).toBe(token);
  });

  it.each([
    '',
    'https://club.example.com/magic',
    'ruckcall://magic?token=short',
    'alexandra-hughes-ruiz@example.com',
  ])('returns null for "%s"', (text) => {
    expect(extractMagicToken(text)).toBeNull();
  });
});
