/** A phone keeps the layout of a covered screen, and shows it during a swipe back, so the list stays as it is. */
export default function WhileInFront({ children }) {
  return children;
}
