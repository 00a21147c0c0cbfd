import { useMutation } from '@tanstack/react-query';

import { useDependencies } from '../context';

/** Returns a mutation that calls `operation(dependencies, variables)`. */
export function useOperation(operation, mutationOptions) {
  const dependencies = useDependencies();
  return useMutation({
    ...mutationOptions,
    mutationFn: (variables) => operation(dependencies, variables),
  });
}
