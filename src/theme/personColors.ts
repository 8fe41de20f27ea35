export interface PersonColor {
  /** Background for white text. */
  solid: string;
  /** Text on `tint` or on a surface. */
  text: string;
  /** Card background. */
  tint: string;
}

export interface PersonPalette {
  self: PersonColor;
  friends: PersonColor[];
}

export const lightPersonPalette: PersonPalette = {
  self: { solid: '#263F69', text: '#263F69', tint: '#E4E8EE' },
  friends: [
    { solid: '#C11574', text: '#C11574', tint: '#F8E5F0' },
    { solid: '#067647', text: '#067647', tint: '#E4F0EB' },
    { solid: '#6938EF', text: '#6938EF', tint: '#EFE9FD' },
    { solid: '#B93815', text: '#B93815', tint: '#F7E9E5' },
    { solid: '#0E7090', text: '#0E7090', tint: '#E4EFF3' },
    { solid: '#175CD3', text: '#175CD3', tint: '#E5EDFA' },
    { solid: '#9F1AB1', text: '#9F1AB1', tint: '#F4E6F6' },
    { solid: '#4F7A21', text: '#3F621A', tint: '#ECF0E7' },
  ],
};

export const darkPersonPalette: PersonPalette = {
  self: { solid: '#34568F', text: '#B9CDEE', tint: '#1F2F48' },
  friends: [
    { solid: '#C11574', text: '#FAA7E0', tint: '#3A1F3E' },
    { solid: '#067647', text: '#75E0A7', tint: '#143335' },
    { solid: '#6938EF', text: '#BDB4FE', tint: '#282656' },
    { solid: '#B93815', text: '#F7B27A', tint: '#38262B' },
    { solid: '#0E7090', text: '#67E3F9', tint: '#163243' },
    { solid: '#175CD3', text: '#84CAFF', tint: '#182E51' },
    { solid: '#9F1AB1', text: '#EEAAFD', tint: '#33204A' },
    { solid: '#4F7A21', text: '#ACDC79', tint: '#23342D' },
  ],
};

/** Returns the same colour for `userId` on every screen and device. */
export function getFriendColor(palette: PersonPalette, userId: string): PersonColor {
  const charCodeSum = [...userId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return palette.friends[charCodeSum % palette.friends.length] ?? palette.self;
}
