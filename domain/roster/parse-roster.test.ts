import { parseRoster } from '@/tests/support/roster-fixtures';

import { assignColumn } from './column-mapping';

function listProblems({ problems }: ReturnType<typeof parseRoster>) {
  return problems.map(({ rowNumber, code }) => [rowNumber, code]);
}

function listManagers({ rows }: ReturnType<typeof parseRoster>) {
  return rows.map(({ name, managerEmail }) => [name, managerEmail]);
}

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
    ['a repeated header', CLEAN_TEXT.replace('\nben', '\nEmail,Name,ID,Manager ID\nben')],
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

  it.each(['On leave', 'Non-exempt', 'Full-Time', 'Notice period'])('imports the status %j', (status) => {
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

  it.each([
    '7',
    'Keller, Dana',
    'Dana Keller (7)',
    '7 - Dana Keller',
    'CN=Keller\\, Dana,OU=Staff',
    'mailto:d@example.com',
  ])('resolves the reference %j', (reference) => {
    const text = `ID;Name;Email;Manager\n7;Dana Keller;d@example.com;\n8;Omar Reid;o@example.com;${reference}`;

    expect(parseRoster(text).rows[1]?.managerEmail).toBe('d@example.com');
  });

  it('tells namesakes apart by another manager column', () => {
    const text =
      'ID,Name,Email,Manager,Manager ID\n1,Sam Lee,s@example.com,,\n2,Sam Lee,t@example.com,,\n3,Ada Ames,a@example.com,Sam Lee,2';

    expect(parseRoster(text).rows[2]?.managerEmail).toBe('t@example.com');
  });

  it('reports manager columns that name different people', () => {
    const text =
      'Name,Email,Manager,Manager email\nSam Lee,s@example.com,,\nTom Hale,t@example.com,,\nAda Ames,a@example.com,Sam Lee,t@example.com';

    expect(listProblems(parseRoster(text))).toEqual([[4, 'ambiguous_manager']]);
  });

  it('does not give a leaver’s reports to the person who inherited their address', () => {
    const text =
      'Name,Email,Status,Manager\nJohn Smith,js@example.com,Left,\nJane Smith,js@example.com,Active,\nTom Hale,t@example.com,Active,John Smith';

    expect(listProblems(parseRoster(text))).toContainEqual([4, 'unavailable_manager']);
  });

  it('uses a corrected mapping', () => {
    const mapping = assignColumn({ email: [0], jobTitle: [1] }, 1, 'department');

    const { rows } = parseRoster('Email,Title\na@example.com,Sales', { mapping });

    expect(rows[0]).toMatchObject({ jobTitle: null, department: 'Sales' });
  });
});

describe('rows that may be misread', () => {
  const SHORT_ROW_TEXT =
    'Email,Title,Department,Salary\na@example.com,Lead,Sales,1\nb@example.com,Sales,90000\nc@example.com,Lead,Sales,2';
  const members = [{ email: 'js@example.com', name: 'John Smith' }];

  it('leaves out a row with fewer cells than its neighbours', () => {
    expect(listProblems(parseRoster(SHORT_ROW_TEXT))).toEqual([[3, 'uneven_cells']]);
  });

  it('leaves out a padded row whose department is a number', () => {
    expect(listProblems(parseRoster(SHORT_ROW_TEXT.replace('90000', '90000,')))).toEqual([
      [3, 'uneven_cells'],
    ]);
  });

  it('imports an uneven row that the admin accepts', () => {
    expect(parseRoster(SHORT_ROW_TEXT, { acceptedCodes: ['uneven_cells'] }).rows).toHaveLength(3);
  });

  it('leaves out a row whose name differs from the member’s, and places nobody under it', () => {
    const text = 'Name,Email,Manager\nJane Smith,js@example.com,\nRita Lane,r@example.com,Jane Smith';

    expect(listProblems(parseRoster(text, { members }))).toEqual([
      [2, 'different_name'],
      [3, 'unavailable_manager'],
    ]);
  });

  it('does not take a member for a leaver of another name', () => {
    expect(parseRoster('Name,Email,Status\nJane Smith,js@example.com,Left', { members }).leaverRows).toEqual(
      [],
    );
  });

  it('imports a different name that the admin accepts', () => {
    const { rows } = parseRoster('Name,Email\nJack Smith,js@example.com', {
      members,
      acceptedCodes: ['different_name'],
    });

    expect(rows).toHaveLength(1);
  });

  it('does not count a middle name as a difference', () => {
    expect(parseRoster('Name,Email\n"Smith, John Paul",js@example.com', { members }).problems).toEqual([]);
  });

  it('spells a department as the organisation does', () => {
    const { rows } = parseRoster('Email,Department\na@example.com,R&d', {
      members: [{ email: 'b@example.com', name: 'Ben Bell', department: 'R&D' }],
    });

    expect(rows[0]?.department).toBe('R&D');
  });
});
