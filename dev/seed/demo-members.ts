import { MEMBER_IDS } from './demo-ids';

export type MemberRow = readonly [id: string, name: string, jobTitle: string, managerId: string | null];

export const ADMIN_IDS: readonly string[] = [MEMBER_IDS.admin, MEMBER_IDS.newAdmin];
export const INVITED_IDS: readonly string[] = [MEMBER_IDS.invited, 'kwame-boateng', 'isla-mackenzie'];
/** Active members whose last activity precedes the 30-day analytics window. */
export const INACTIVE_MEMBER_IDS: readonly string[] = ['george-papadakis', 'ruth-adeyemi', 'callum-reid'];

export const MEMBER_ROWS_BY_DEPARTMENT: Record<string, readonly MemberRow[]> = {
  Leadership: [
    ['helen-zhao', 'Helen Zhao', 'Chief Executive', null],
    ['marcus-bell', 'Marcus Bell', 'Chief Technology Officer', 'helen-zhao'],
  ],
  People: [
    ['amara-okafor', 'Amara Okafor', 'Head of People', 'helen-zhao'],
    ['siobhan-oconnor', 'Siobhán O’Connor', 'People Partner', 'amara-okafor'],
    ['jamal-wright', 'Jamal Wright', 'Talent Lead', 'amara-okafor'],
  ],
  Engineering: [
    ['daniel-reyes', 'Daniel Reyes', 'Engineering Manager', 'marcus-bell'],
    ['priya-nair', 'Priya Nair', 'Senior Mobile Engineer', 'daniel-reyes'],
    ['tom-whitaker', 'Tom Whitaker', 'Backend Engineer', 'daniel-reyes'],
    ['layla-mansour', 'ليلى منصور', 'Site Reliability Engineer', 'daniel-reyes'],
    [
      'maria-fernandez',
      'María de los Ángeles Fernández-Villaverde y Montenegro Rojas',
      'Principal Quality and Accessibility Engineer',
      'daniel-reyes',
    ],
    ['kenji-watanabe', 'Kenji Watanabe', 'Frontend Engineer', 'daniel-reyes'],
    ['freya-lindqvist', 'Freya Lindqvist', 'Graduate Engineer', 'daniel-reyes'],
    ['lukasz-kowalski', 'Łukasz Kowalski', 'Staff Data Engineer', 'marcus-bell'],
  ],
  Product: [
    ['sofia-marchetti', 'Sofia Marchetti', 'Head of Product', 'helen-zhao'],
    ['zoe-laurent', 'Zoë Laurent', 'Product Designer', 'sofia-marchetti'],
    ['arjun-mehta', 'Arjun Mehta', 'Product Manager', 'sofia-marchetti'],
    ['linh-nguyen', 'Nguyễn Thùy Linh', 'User Researcher', 'sofia-marchetti'],
  ],
  'Customer Success': [
    ['grace-mwangi', 'Grace Mwangi', 'Customer Success Lead', 'helen-zhao'],
    ['ben-carter', 'Ben Carter', 'Support Specialist', 'grace-mwangi'],
    ['elif-yilmaz', 'Elif Yılmaz', 'Onboarding Specialist', 'grace-mwangi'],
    ['callum-reid', 'Callum Reid', 'Support Specialist', 'grace-mwangi'],
    ['kwame-boateng', 'Kwame Boateng', 'Support Specialist', 'grace-mwangi'],
  ],
  Commercial: [
    ['mateo-silva', 'Mateo Silva', 'Commercial Director', 'helen-zhao'],
    ['hannah-cohen', 'Hannah Cohen', 'Account Executive', 'mateo-silva'],
    ['george-papadakis', 'George Papadakis', 'Partnerships Manager', 'mateo-silva'],
    ['isla-mackenzie', 'Isla Mackenzie', 'Content Marketer', 'mateo-silva'],
    ['oliver-grant', 'Oliver Grant', 'Account Executive', 'mateo-silva'],
  ],
  Finance: [['ruth-adeyemi', 'Ruth Adeyemi', 'Finance Manager', 'helen-zhao']],
};

export const NEW_ADMIN_ROW: MemberRow = [MEMBER_IDS.newAdmin, 'Nina Castellano', 'Founder', null];
