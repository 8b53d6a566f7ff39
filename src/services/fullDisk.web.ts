/** A browser names a full disk QuotaExceededError in every language. */
export const needingRoom = async <Result>(task: () => Result | Promise<Result>): Promise<Result> => task();
