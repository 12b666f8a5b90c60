import { MAX_MEMBER_COUNT } from '@/domain/members/member';
import { parseRoster, readRosterFixture } from '@/tests/support/roster-fixtures';

import { assignColumn } from './column-mapping';
import { decodeRoster, FILE_MESSAGES } from './roster-file';

function parseFixture(fileName: string) {
  return parseRoster(decodeRoster(readRosterFixture(fileName)));
}

function listProblems({ problems }: ReturnType<typeof parseRoster>) {
  return problems.map(({ rowNumber, code }) => [rowNumber, code]);
}

function listManagers({ rows }: ReturnType<typeof parseRoster>) {
  return rows.map(({ name, managerEmail }) => [name, managerEmail]);
}

describe('product exports', () => {
  it('resolves Google Workspace managers by address, in any order and case', () => {
    expect(listManagers(parseFixture('google-workspace.csv'))).toEqual([
      ['Ines Moreau', 'tomas.novak@example.com'],
      ['Tomas Novak', 'amara.obi@example.com'],
      ['Amara Obi', null],
    ]);
  });

  it('lists a suspended Google Workspace account', () => {
    expect(listProblems(parseFixture('google-workspace.csv'))).toEqual([[5, 'inactive_account']]);
  });

  it('falls back to the Entra user principal name', () => {
    expect(parseFixture('entra.csv').rows[1]).toEqual({
      rowNumber: 3,
      email: 'tomas.novak@example.com',
      name: 'Tomáš Novák',
      jobTitle: 'Head of Product',
      department: 'Product',
      managerEmail: null,
    });
  });

  it('lists Entra guests and disabled accounts', () => {
    expect(listProblems(parseFixture('entra.csv'))).toEqual([
      [4, 'guest_account'],
      [5, 'inactive_account'],
    ]);
  });

  it('resolves Personio managers by unambiguous name', () => {
    expect(listManagers(parseFixture('personio-semicolon.csv'))).toEqual([
      ['Jürgen Weiß', null],
      ["Zoë O'Neill", 'juergen.weiss@example.com'],
      ['Sam Lee', 'zoe.oneill@example.com'],
      ['Sam Lee', 'juergen.weiss@example.com'],
      ['Mia Berg', null],
    ]);
  });

  it('reports an ambiguous manager by its spreadsheet row', () => {
    expect(listProblems(parseFixture('personio-semicolon.csv'))).toEqual([[9, 'ambiguous_manager']]);
  });

  it('names each invalid row and its cause', () => {
    expect(listProblems(parseFixture('invalid-rows.csv'))).toEqual([
      [2, 'reporting_loop'],
      [3, 'reporting_loop'],
      [4, 'unknown_manager'],
      [5, 'invalid_value'],
      [6, 'duplicate_address'],
    ]);
  });
});

describe('files as people save them', () => {
  const CLEAN_TEXT = 'Email,Name,ID,Manager ID\nzoe@example.com,Zoë Ames,7,\nben@example.com,Ben Bell,8,7\n';

  it.each([
    ['semicolons', CLEAN_TEXT.replaceAll(',', ';')],
    ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
    ['a byte-order mark', `\ufeff${CLEAN_TEXT}`],
    ['CRLF', CLEAN_TEXT.replaceAll('\n', '\r\n')],
    ['a title with commas above semicolons', `Staff, London, 2027\n\n${CLEAN_TEXT.replaceAll(',', ';')}`],
    ['empty rows', CLEAN_TEXT.replaceAll('\n', '\n,,,\n\n')],
    ['upper-case titles', CLEAN_TEXT.replace('Email,Name', 'E-MAIL,NAME')],
    ['stray spaces', CLEAN_TEXT.replaceAll(',', '\u00a0, ')],
    ['decomposed accents', CLEAN_TEXT.normalize('NFD')],
    ['reformatted ids', CLEAN_TEXT.replace('8,7', '8,007.0')],
  ])('reads a file with %s', (_, text) => {
    expect(listManagers(parseRoster(text))).toEqual([
      ['Zoë Ames', null],
      ['Ben Bell', 'zoe@example.com'],
    ]);
  });

  it('uses the first name of someone who has no preferred one', () => {
    const text =
      'First name,Preferred first name,Last name,Email\nAda,,Obi,a@example.com\nBenjamin,Ben,Bell,b@example.com';

    expect(parseRoster(text).rows.map(({ name }) => name)).toEqual(['Ada Obi', 'Ben Bell']);
  });

  it.each(['Terminated - voluntary', 'Inactive (2026)', 'Not active', 'Offboarded', 'Nein'])(
    'skips the status %j',
    (status) => {
      expect(listProblems(parseRoster(`Email,Status\na@example.com,${status}`))).toEqual([
        [2, 'inactive_account'],
      ]);
    },
  );

  it.each(['On leave', 'Non-exempt', 'Notice period'])('imports the status %j', (status) => {
    expect(parseRoster(`Email,Status\na@example.com,${status}`).rows).toHaveLength(1);
  });

  it('prefers an office address column to a personal one', () => {
    const { rows } = parseRoster('Name,Personal email,Office email\nAda,ada@home.example,ada@example.com');

    expect(rows[0]?.email).toBe('ada@example.com');
  });

  it('does not take another person’s address in place of a personal one', () => {
    const { rows } = parseRoster(
      'Name,Personal email,Emergency contact email\nAda,ada@home.example,ben@home.example',
    );

    expect(rows[0]?.email).toBe('ada@home.example');
  });

  it('leaves out a row whose cells have shifted', () => {
    const roster = parseRoster('Email,Title,Salary,Department\na@example.com,Lead, EMEA,90000,Sales');

    expect(listProblems(roster)).toEqual([[2, 'extra_cells']]);
  });
});

describe('pasted text', () => {
  it.each([
    'ada.ames@example.com\nben.bell@example.com',
    'ada.ames@example.com, ben.bell@example.com',
    'ada.ames@example.com ben.bell@example.com',
    '"Ada Ames" <a@example.com>; Ben Bell <b@example.com>',
    'Ada Ames\ta@example.com\tLead\nBen Bell\tb@example.com\tAnalyst',
    'Wer,Adresse\nAda Ames,a@example.com\nBen Bell,b@example.com',
  ])('reads %j', (text) => {
    expect(parseRoster(text)).toMatchObject({
      rows: [{ name: 'Ada Ames' }, { name: 'Ben Bell' }],
      problems: [],
    });
  });

  it('reports a mistyped first address instead of taking it as a header', () => {
    expect(listProblems(parseRoster('ada.example.com\nben@example.com'))).toEqual([[1, 'invalid_value']]);
  });
});

describe('managers', () => {
  it('resolves a manager who is a member and has no row', () => {
    const members = [{ email: 'sam@example.com', name: 'Sam Lee' }];

    const { rows } = parseRoster('Email,Manager\na@example.com,"Lee, Sam"', { members });

    expect(rows[0]?.managerEmail).toBe('sam@example.com');
  });

  it('does not resolve a name that a skipped row shares', () => {
    const text =
      'Email,Name,Status,Manager\ns@example.com,Sam Lee,Active,\nt@example.com,Sam Lee,Suspended,\na@example.com,Ada,Active,Sam Lee';

    expect(listProblems(parseRoster(text))).toContainEqual([4, 'ambiguous_manager']);
  });

  it('uses a corrected mapping', () => {
    const mapping = assignColumn({ email: 0, jobTitle: 1 }, 1, 'department');

    const { rows } = parseRoster('Email,Title\na@example.com,Sales', { mapping });

    expect(rows[0]).toMatchObject({ jobTitle: null, department: 'Sales' });
  });
});

describe('unreadable files', () => {
  function createRows(rowCount: number) {
    return `Email\n${Array.from({ length: rowCount }, (_, index) => `p${index}@example.com`).join('\n')}`;
  }

  it('refuses bytes that are not UTF-8', () => {
    expect(() => decodeRoster(Buffer.from('Name\nJürgen', 'latin1'))).toThrow(FILE_MESSAGES.notUtf8Csv);
  });

  it.each([
    [
      'UTF-16 without a byte-order mark',
      Buffer.from('Email\na@example.com', 'utf16le').toString(),
      FILE_MESSAGES.notUtf8Csv,
    ],
    ['JSON', '[{"email":"a@example.com"}]', FILE_MESSAGES.notUtf8Csv],
    ['text without addresses', 'Minutes of the meeting', FILE_MESSAGES.noAddresses],
    ['an unclosed quotation mark', 'Email,Name\na@example.com,"Ada\nb@example.com,Ben', 'Row 2 has a stray'],
    ['more than 10 MB', 'x'.repeat(10 * 1024 * 1024 + 1), FILE_MESSAGES.tooLarge],
    ['one row too many', createRows(MAX_MEMBER_COUNT + 1), FILE_MESSAGES.tooManyRows],
  ])('refuses %s', (_, text, expectedMessage) => {
    expect(() => parseRoster(text)).toThrow(expectedMessage);
  });

  it('accepts the maximum number of rows', () => {
    expect(parseRoster(createRows(MAX_MEMBER_COUNT)).rows).toHaveLength(MAX_MEMBER_COUNT);
  });
});
