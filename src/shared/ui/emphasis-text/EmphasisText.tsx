import { Fragment } from "react";
import { Text, type TextProps } from "@/shared/ui/text/Text";

type EmphasisTextProps = Omit<TextProps, "children"> & {
  /** A translation read with `skipInterpolation`, such as "{{name}} liked {{title}}". */
  template: string;
  values: Record<string, string>;
};

/** A sentence with its values in bold. Unlike `Trans`, it never parses a value as markup. */
export const EmphasisText = ({ template, values, ...props }: EmphasisTextProps) => (
  <Text color="textSecondary" {...props}>
    {[...template.matchAll(/{{(\w+)}}|[^{]+/g)].map(({ 0: text, 1: name, index }) => (
      <Fragment key={index}>
        {name ? <Text variant="bodyStrong">{values[name]}</Text> : text}
      </Fragment>
    ))}
  </Text>
);
