/** Returns `members` without `member` if it is present, and otherwise with it appended. */
export const toggleMember = <Member>(members: Member[], member: Member): Member[] =>
  members.includes(member) ? members.filter((other) => other !== member) : [...members, member];
