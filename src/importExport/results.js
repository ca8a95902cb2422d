export function createErrorResult(code, params = {}) {
  return { error: { code, params } };
}

export function createQuestionResult(code, params = {}) {
  return { question: { code, params } };
}
