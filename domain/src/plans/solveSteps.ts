/** An integer unknown: how many portion steps of one food to serve. */
export interface StepVariable {
  /** The current amount, which may lie between two steps. */
  initialSteps: number;
  minSteps: number;
  maxSteps: number;
  /** What one more step adds to the error of each goal. */
  effects: number[];
}

export interface Goal {
  /** The signed distance from the goal at the initial amounts, in units of its tolerance. */
  initialError: number;
  /** The weight of a goal that is out of tolerance rises up to this value, so the higher one wins a conflict. */
  maxWeight: number;
}

interface VariableState extends StepVariable {
  steps: number;
}

interface Move {
  variable: VariableState;
  direction: 1 | -1;
  costChange: number;
}

/** The initial cost of an error of one tolerance. Doubling one food costs 0.5. */
const INITIAL_WEIGHT = 0.15;

const WEIGHT_MULTIPLIER = 4;
const MIN_COST_REDUCTION = 1e-9;

/** Returns Σ weights[k] · first[k] · second[k]. It is the hot path, and Hermes has no JIT: keep it a plain loop. */
function sumWeightedProducts(weights: number[], first: number[], second: number[]): number {
  let sum = 0;
  for (let index = 0; index < weights.length; index++) {
    sum += (weights[index] ?? 0) * (first[index] ?? 0) * (second[index] ?? 0);
  }
  return sum;
}

/** Quadratic, so several small changes cost less than one large change. Halving costs the same as doubling. */
function calculateChangeCost({ initialSteps }: StepVariable, steps: number): number {
  return (steps - initialSteps) ** 2 / (steps * initialSteps);
}

function listMoves(variables: VariableState[], weights: number[], errors: number[]): Move[] {
  const moves: Move[] = [];
  for (const variable of variables) {
    const { steps, minSteps, maxSteps, effects } = variable;
    const slope = 2 * sumWeightedProducts(weights, effects, errors);
    const offset = sumWeightedProducts(weights, effects, effects) - calculateChangeCost(variable, steps);
    if (steps < maxSteps) {
      moves.push({ variable, direction: 1, costChange: calculateChangeCost(variable, steps + 1) + offset + slope });
    }
    if (steps > minSteps) {
      moves.push({ variable, direction: -1, costChange: calculateChangeCost(variable, steps - 1) + offset - slope });
    }
  }
  return moves;
}

function findBestMove(moves: Move[]): Move[] | undefined {
  let best: Move[] | undefined;
  let bestCostChange = -MIN_COST_REDUCTION;
  for (const move of moves) {
    if (move.costChange < bestCostChange) {
      best = [move];
      bestCostChange = move.costChange;
    }
  }
  return best;
}

/** Finds a step up of one food and a step down of another that lower the cost together. */
function findBestExchange(moves: Move[], weights: number[]): Move[] | undefined {
  const decreases = moves.filter(({ direction }) => direction === -1);
  let best: Move[] | undefined;
  let bestCostChange = -MIN_COST_REDUCTION;
  for (const increase of moves.filter(({ direction }) => direction === 1)) {
    for (const decrease of decreases) {
      const overlap = 2 * sumWeightedProducts(weights, increase.variable.effects, decrease.variable.effects);
      const costChange = increase.costChange + decrease.costChange - overlap;
      if (costChange < bestCostChange && increase.variable !== decrease.variable) {
        best = [increase, decrease];
        bestCostChange = costChange;
      }
    }
  }
  return best;
}

/** Moves `variables` to a local minimum of the cost, and returns the errors there. */
function minimizeCost(variables: VariableState[], weights: number[], initialErrors: number[]): number[] {
  let errors = initialErrors;
  for (;;) {
    const moves = listMoves(variables, weights, errors);
    const bestMoves = findBestMove(moves) ?? findBestExchange(moves, weights);
    if (!bestMoves) {
      return errors;
    }
    for (const { variable, direction } of bestMoves) {
      errors = addEffects(errors, variable, direction);
      variable.steps += direction;
    }
  }
}

function addEffects(errors: number[], { effects }: StepVariable, stepCount: number): number[] {
  return errors.map((error, index) => error + stepCount * (effects[index] ?? 0));
}

/** Raises the weight of each goal that is out of tolerance. Returns `undefined` when no weight changes. */
function increaseWeights(goals: Goal[], weights: number[], errors: number[]): number[] | undefined {
  const increasedWeights = goals.map(({ maxWeight }, index) => {
    const multiplier = Math.abs(errors[index] ?? 0) > 1 ? WEIGHT_MULTIPLIER : 1;
    return Math.min((weights[index] ?? 0) * multiplier, maxWeight);
  });
  return increasedWeights.some((weight, index) => weight !== weights[index]) ? increasedWeights : undefined;
}

/**
 * Returns a whole number of steps for each variable. It minimizes Σ change cost + Σ weight · error² by local search,
 * and repeats with more weight on each goal that is still out of tolerance.
 */
export function solveSteps(stepVariables: StepVariable[], goals: Goal[]): number[] {
  const variables = stepVariables.map((variable) => ({
    ...variable,
    steps: Math.min(Math.max(Math.round(variable.initialSteps), variable.minSteps), variable.maxSteps),
  }));
  let errors = variables.reduce(
    (sum, variable) => addEffects(sum, variable, variable.steps - variable.initialSteps),
    goals.map(({ initialError }) => initialError),
  );
  let weights = goals.map(() => INITIAL_WEIGHT);
  for (;;) {
    errors = minimizeCost(variables, weights, errors);
    const increasedWeights = increaseWeights(goals, weights, errors);
    if (!increasedWeights) {
      return variables.map(({ steps }) => steps);
    }
    weights = increasedWeights;
  }
}
