/** A `DateTimeField` that causes a render error. */
export function ThrowingField(): never {
  throw new Error("ThrowingField always fails to render");
}
