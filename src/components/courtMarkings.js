/**
 * The SVG paths of each sport's playing area, in a 200 × 120 view box.
 * A path with `isMirrored` is also drawn on the other half.
 */
export const COURT_MARKINGS = {
  cricket: [
    { d: 'M24 60a76 56 0 1 0 152 0a76 56 0 1 0 -152 0z' },
    {
      d: 'M82 30h36a30 30 0 0 1 30 30v0a30 30 0 0 1 -30 30h-36a30 30 0 0 1 -30 -30v-0a30 30 0 0 1 30 -30z',
      isDashed: true,
    },
    { d: 'M78 54h44v12h-44z' },
    { d: 'M84 51V69', isMirrored: true },
  ],
  football: [
    { d: 'M14 6h172v108h-172z' },
    { d: 'M100 6V114' },
    { d: 'M84 60a16 16 0 1 0 32 0a16 16 0 1 0 -32 0z' },
    {
      d: 'M14 28H42V92H14M14 45H24V75H14M42 48A15 15 0 0 1 42 72M14 11A5 5 0 0 0 19 6M14 109A5 5 0 0 1 19 114',
      isMirrored: true,
    },
  ],
  futsal: [
    { d: 'M10 15h180v90h-180z' },
    { d: 'M100 15V105' },
    { d: 'M86.5 60a13.5 13.5 0 1 0 27 0a13.5 13.5 0 1 0 -27 0z' },
    { d: 'M10 26A27 27 0 0 1 37 53V67A27 27 0 0 1 10 94M10 52H4V68H10', isMirrored: true },
    { d: 'M54 60a1 1 0 1 0 2 0a1 1 0 1 0 -2 0z', isMirrored: true },
  ],
  hockey: [
    { d: 'M12 7h176v106h-176z' },
    { d: 'M100 7V113' },
    { d: 'M57 7V113M12 28A28 28 0 0 1 40 56V64A28 28 0 0 1 12 92', isMirrored: true },
    { d: 'M12 19A37 37 0 0 1 49 56V64A37 37 0 0 1 12 101', isMirrored: true, isDashed: true },
  ],
  basketball: [
    { d: 'M8 11h184v98h-184z' },
    { d: 'M100 11V109' },
    { d: 'M88 60a12 12 0 1 0 24 0a12 12 0 1 0 -24 0z' },
    {
      d: 'M8 17H27A44 44 0 0 1 27 103H8M8 44H45V76H8M45 49A11 11 0 0 1 45 71M15 54V66',
      isMirrored: true,
    },
    { d: 'M16 60a3 3 0 1 0 6 0a3 3 0 1 0 -6 0z', isMirrored: true },
  ],
  kabaddi: [
    { d: 'M28 6h144v11h-144z', isFilled: true },
    { d: 'M28 103h144v11h-144z', isFilled: true },
    { d: 'M28 6h144v108h-144z' },
    { d: 'M100 6V114M28 17H172M28 103H172' },
    { d: 'M59 17V103', isMirrored: true },
    { d: 'M47 17V103', isMirrored: true, isDashed: true },
    { d: 'M10 24h8v72h-8z', isMirrored: true },
  ],
  badminton: [
    { d: 'M6 17h188v86h-188z' },
    { d: 'M6 24H194M6 96H194' },
    { d: 'M100 10V110', isDashed: true },
    { d: 'M17 17V103M72 17V103M6 60H72', isMirrored: true },
  ],
  tennis: [
    { d: 'M6 17h188v86h-188z' },
    { d: 'M6 28H194M6 92H194M100 9V111M49 60H151' },
    { d: 'M49 28V92M6 60H11', isMirrored: true },
  ],
  table_tennis: [
    { d: 'M28 20h144v80h-144z', isFilled: true },
    { d: 'M31 20h138a3 3 0 0 1 3 3v74a3 3 0 0 1 -3 3h-138a3 3 0 0 1 -3 -3v-74a3 3 0 0 1 3 -3z' },
    { d: 'M28 60H172M98.5 11V109M101.5 11V109' },
    { d: 'M138.5 40a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0 -7 0z' },
  ],
  volleyball: [
    { d: 'M16 18h168v84h-168z' },
    { d: 'M100 11V109' },
    { d: 'M97 8a3 3 0 1 0 6 0a3 3 0 1 0 -6 0z' },
    { d: 'M97 112a3 3 0 1 0 6 0a3 3 0 1 0 -6 0z' },
    { d: 'M72 18V102', isMirrored: true },
    { d: 'M72 18V3M72 102V117', isMirrored: true, isDashed: true },
  ],
  pickleball: [
    { d: 'M71 19h58v82h-58z', isFilled: true },
    { d: 'M10 19h180v82h-180z' },
    { d: 'M100 12V108' },
    { d: 'M71 19V101M10 60H71', isMirrored: true },
  ],
};
