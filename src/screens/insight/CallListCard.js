export function CallListCard() {
  return null;
}
