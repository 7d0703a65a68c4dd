import { replaceEqualDeep } from '@tanstack/react-query';

/**
 * A props comparator for `memo`. Each read returns new row objects, so a list item needs to compare
 * its data by value to skip a render. Functions are compared by identity.
 */
export function arePropsEqualByValue<Props>(previousProps: Props, nextProps: Props): boolean {
  return replaceEqualDeep(previousProps, nextProps) === previousProps;
}
