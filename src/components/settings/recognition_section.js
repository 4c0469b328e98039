export function RecognitionSection() {
  return null;
}
