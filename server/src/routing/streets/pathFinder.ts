import { minBy } from '../../lib/aggregates.ts';
import { getSpanMeters } from './edgeGeometry.ts';
import { NodeSearch, type Heuristic, type NodeCost } from './nodeSearch.ts';
import type { EdgePosition, EdgeSpan, StreetGraph } from './streetGraph.ts';
import { getArc, getEdge, isForwardArc } from './topology.ts';

const END_FRACTIONS = [0, 1];

/** Without it, a rounding error could commit a position at a junction to one one-way road. */
const SAME_POSITION_TOLERANCE_METERS = 0.01;

export interface Path {
  cost: number;
  spans: EdgeSpan[];
}

/** Returns a lower bound on the cost between two nodes. */
type LowerBound = (fromNode: number, toNode: number) => number;

/** The span between a position and the node at one end of its edge. */
interface Link extends NodeCost {
  span: EdgeSpan;
}

function toWholeSpan(arc: number): EdgeSpan {
  const toFraction = isForwardArc(arc) ? 1 : 0;
  return { edge: getEdge(arc), fromFraction: 1 - toFraction, toFraction };
}

function toDirectSpan(from: EdgePosition, to: EdgePosition): EdgeSpan {
  return { edge: from.edge, fromFraction: from.fraction, toFraction: to.fraction };
}

/** Finds cheapest paths between positions anywhere along the edges of a graph. */
export class PathFinder {
  private readonly search: NodeSearch;

  constructor(
    private readonly graph: StreetGraph,
    private readonly getLowerBound: LowerBound,
  ) {
    this.search = new NodeSearch(graph, graph.arcCosts);
  }

  /** Lists the cost to each of `targets`. A cost above `maxCost` is only an upper bound. */
  listCosts(from: EdgePosition, targets: EdgePosition[], maxCost: number): number[] {
    this.search.run(this.listLinks(from, 'outbound'), () => maxCost);
    return targets.map((to) =>
      Math.min(this.getDirectCost(from, to), this.getCostThrough(this.listLinks(to, 'inbound'))),
    );
  }

  findPath(from: EdgePosition, to: EdgePosition, maxCost = Infinity): Path | undefined {
    const outboundLinks = this.listLinks(from, 'outbound');
    const inboundLinks = this.listLinks(to, 'inbound');
    const directCost = this.getDirectCost(from, to);
    const getBestCost = (): number => Math.min(directCost, this.getCostThrough(inboundLinks));
    const heuristic = this.createHeuristic(inboundLinks);
    this.search.run(outboundLinks, () => Math.min(maxCost, getBestCost()), heuristic);

    const cost = getBestCost();
    if (cost > maxCost) return undefined;
    if (cost === directCost) return { cost, spans: [toDirectSpan(from, to)] };
    const lastLink = inboundLinks.find((link) => this.getCostThrough([link]) === cost)!;
    const { sourceNode, arcs } = this.search.getPath(lastLink.node);
    // Both ends of a loop are the same node.
    const sourceLinks = outboundLinks.filter(({ node }) => node === sourceNode);
    const firstLink = minBy(sourceLinks, (link) => link.cost)!;
    return { cost, spans: [firstLink.span, ...arcs.map(toWholeSpan), lastLink.span] };
  }

  private listLinks({ edge, fraction }: EdgePosition, direction: 'outbound' | 'inbound'): Link[] {
    const links = END_FRACTIONS.map((endFraction) => {
      const span =
        direction === 'outbound'
          ? { edge, fromFraction: fraction, toFraction: endFraction }
          : { edge, fromFraction: endFraction, toFraction: fraction };
      const node = this.graph.arcHeads[getArc(edge, endFraction === 1)]!;
      return { node, cost: this.getSpanCost(span), span };
    });
    return links.filter(({ cost }) => cost < Infinity);
  }

  private createHeuristic(inboundLinks: Link[]): Heuristic {
    return (fromNode) =>
      inboundLinks.reduce(
        (minCost, { node, cost }) => Math.min(minCost, this.getLowerBound(fromNode, node) + cost),
        Infinity,
      );
  }

  private getCostThrough(inboundLinks: Link[]): number {
    return inboundLinks.reduce(
      (minCost, { node, cost }) => Math.min(minCost, this.search.getCost(node) + cost),
      Infinity,
    );
  }

  /** Returns the cost of the path that passes no node. */
  private getDirectCost(from: EdgePosition, to: EdgePosition): number {
    return from.edge === to.edge ? this.getSpanCost(toDirectSpan(from, to)) : Infinity;
  }

  private getSpanCost(span: EdgeSpan): number {
    if (getSpanMeters(this.graph, span) < SAME_POSITION_TOLERANCE_METERS) return 0;
    const { edge, fromFraction, toFraction } = span;
    const arcCost = this.graph.arcCosts[getArc(edge, fromFraction < toFraction)]!;
    return Math.abs(toFraction - fromFraction) * arcCost;
  }
}
