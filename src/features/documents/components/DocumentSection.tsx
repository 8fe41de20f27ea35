export function DocumentSection(_props: { trip: object }): null {
  return null;
}
