import { createWorkbook, readRosterFixture } from './roster-fixtures';

interface RosterSample {
  fileName: string;
  /** Name, address, job title, department and manager's address, without "@example.com". */
  people: string[];
  /** Row number and problem code. */
  problems: string[];
}

const SAMPLES: RosterSample[] = [
  {
    fileName: 'google-workspace.csv',
    people: [
      'Ines Moreau|ines.moreau|Designer|Product|tomas.novak',
      'Tomas Novak|tomas.novak|Head of Product, EMEA|Product|amara.obi',
      'Amara Obi|amara.obi|Chief Executive|Executive|',
    ],
    problems: ['5 inactive_account'],
  },
  {
    fileName: 'entra.csv',
    people: [
      'Amara Obi|amara.obi|Chief Executive|Executive|',
      'Tomáš Novák|tomas.novak|Head of Product|Product|',
    ],
    problems: ['4 guest_account', '5 inactive_account'],
  },
  {
    fileName: 'personio-semicolon.csv',
    people: [
      'Jürgen Weiß|juergen.weiss|Geschäftsführer|Leitung|',
      "Zoë O'Neill|zoe.oneill|Teamlead|Support|juergen.weiss",
      'Sam Lee|sam.lee|Agent|Support|zoe.oneill',
      'Sam Lee|sam.lee2|Teamlead|Sales|juergen.weiss',
      'Mia Berg|mia.berg|Account Executive|Sales|',
    ],
    problems: ['9 ambiguous_manager'],
  },
  {
    fileName: 'invalid-rows.csv',
    people: ['Ada Ames|a|Lead||', 'Ben Bell|b|Lead||', 'Cy Cole|c|Analyst||', '=1+1|e|<b>Analyst</b>||'],
    problems: [
      '2 reporting_loop',
      '3 reporting_loop',
      '4 unknown_manager',
      '5 invalid_value',
      '6 duplicate_address',
    ],
  },
  {
    fileName: 'leavers.csv',
    people: [
      'Dana Keller|dana|Team Lead||',
      'Yara Quinn|yara|Analyst||dana',
      'Theo Bright|theo|Analyst||dana',
    ],
    problems: ['3 inactive_account', '4 inactive_account', '5 inactive_account', '8 uncertain_status'],
  },
  {
    fileName: 'slack.csv',
    people: ['Dana Keller|dana|||', 'Omar Reid|omar|||'],
    problems: ['4 guest_account', '5 inactive_account', '6 guest_account'],
  },
  {
    fileName: 'similar-columns.csv',
    people: [
      'Dana Keller|dana|Team Lead|Sales|',
      'Omar Reid|omar|Accountant|Sales|dana',
      "Aoife O'Neill|aoife.o'neill|Analyst|Sales|dana",
    ],
    problems: [],
  },
  {
    fileName: 'manager-references.csv',
    people: [
      'Dana Keller|dana|||',
      'Omar Reid|omar|||dana',
      'Lena Fox|lena|||dana',
      'Ivo Marsh|ivo|||dana',
      'Yara Quinn|yara|||dana',
    ],
    problems: [],
  },
  {
    fileName: 'shared-address.csv',
    people: ['Rita Lane|rita|||', 'Tom Hale|tom|||'],
    problems: ['2 shared_address', '3 shared_address', '4 unavailable_manager', '5 unavailable_manager'],
  },
];

/** Each sample file as CSV and as a workbook, with its expected result. */
export const ROSTER_SAMPLES = SAMPLES.flatMap((sample) => {
  const csv = readRosterFixture(sample.fileName);
  return [
    { ...sample, bytes: new Uint8Array(csv) },
    { ...sample, fileName: sample.fileName.replace('.csv', '.xlsx'), bytes: createWorkbook(csv.toString()) },
  ];
});

export function formatPerson(person: Record<string, unknown>): string {
  const { name, email, jobTitle, department, managerEmail } = person;
  return [name, email, jobTitle, department, managerEmail].join('|').replaceAll('@example.com', '');
}
