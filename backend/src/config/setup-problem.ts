/** A reason not to start that the operator can put right. Its message is shown alone, with no stack. */
export class SetupProblem extends Error {}
