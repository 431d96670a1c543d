import { startTransition, useState } from "react";
import { TextField } from "../../../ui";

interface SearchFieldProps {
  /** Restores the text when a layout change remounts the field. */
  initialQuery: string;
  onQueryChange(query: string): void;
}

/** Keeps the text in local state, so a keystroke is painted before the list re-renders. */
export function SearchField({ initialQuery, onQueryChange }: SearchFieldProps) {
  const [text, setText] = useState(initialQuery);

  function handleChange(nextText: string) {
    setText(nextText);
    startTransition(() => onQueryChange(nextText));
  }

  return (
    <TextField
      label="Search"
      placeholder="Brand or product"
      autoCapitalize="none"
      value={text}
      onChange={handleChange}
    />
  );
}
