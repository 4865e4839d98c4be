/** A team of three levels. `monthlyPoints` runs from the oldest month to the current one's full-month pace. */
const TEAM_TREE = [
  {
    name: 'Carmen Villaseñor',
    rank: 'Silver',
    lastContactDaysAgo: 3,
    monthlyPoints: [820, 910, 1040, 980, 1180, 1290],
    downline: [
      {
        name: 'Marisol Aguilar',
        rank: 'Bronze',
        lastContactDaysAgo: 6,
        monthlyPoints: [310, 380, 420, 510, 560, 640],
        downline: [
          { name: 'Teresa Lozano', rank: 'Associate', lastContactDaysAgo: 9, monthlyPoints: [90, 150, 210] },
          { name: 'Héctor Ruiz', rank: 'Associate', lastContactDaysAgo: 11, monthlyPoints: [140, 120, 0, 0] },
        ],
      },
      {
        name: 'Brenda Cole',
        rank: 'Bronze',
        lastContactDaysAgo: 5,
        monthlyPoints: [450, 480, 520, 290, 330],
      },
      { name: 'Felipe Navarro', rank: 'Associate', lastContactDaysAgo: 2, monthlyPoints: [110, 260] },
    ],
  },
  {
    name: 'Will Dorsey',
    rank: 'Bronze',
    lastContactDaysAgo: 16,
    monthlyPoints: [610, 640, 580, 560, 490, 430],
    downline: [
      {
        name: 'Kayla Simmons',
        rank: 'Associate',
        lastContactDaysAgo: 10,
        monthlyPoints: [130, 170, 190, 240],
      },
      { name: 'Omar Haddad', rank: 'Associate', lastContactDaysAgo: 12, monthlyPoints: [200, 180, 220, 210] },
    ],
  },
  {
    name: 'José Luis Peña',
    rank: 'Bronze',
    lastContactDaysAgo: 8,
    monthlyPoints: [280, 330, 310, 370, 400, 390],
    downline: [
      { name: 'Gloria Estrada', rank: 'Associate', lastContactDaysAgo: 7, monthlyPoints: [160, 190, 230] },
      { name: 'Raúl Cisneros', rank: 'Associate', lastContactDaysAgo: 4, monthlyPoints: [80, 170] },
    ],
  },
];

function flattenTeam(partners, sponsorName) {
  return partners.flatMap(({ downline = [], ...partner }) => [
    { ...partner, sponsorName },
    ...flattenTeam(downline, partner.name),
  ]);
}

/** Each sponsor precedes its downline. */
export const PARTNERS = flattenTeam(TEAM_TREE);
