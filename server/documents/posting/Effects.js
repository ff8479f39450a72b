import { emptyBooks } from '../../books/journals.js';
import { UnitChanges } from '../../serials/UnitChanges.js';
import { StockChanges } from '../../stock/StockChanges.js';

/** All that posting a document will write. Working it out touches no database. */
export class Effects {
  books = emptyBooks();
  /** What this document takes of the lines that it follows. */
  uses = [];
  /** The `cost` and `outcome` that posting fixes on a line, by its seq. */
  lineResults = new Map();

  constructor(document, state) {
    this.stock = new StockChanges(state.levels);
    this.units = new UnitChanges(state.units, {
      documentId: document.id,
      storeId: document.storeId,
      movedAt: document.queuedAt ?? state.now,
    });
    /** The most that `paid` may be. */
    this.payable = document.total;
  }

  /** A gain, or a loss if negative. */
  stockDifference(storeId, amount) {
    this.books.profit.push({ storeId, kind: 'stock_difference', amount });
  }

  storeOwes(debtorId, creditorId, amount) {
    if (debtorId !== creditorId)
      this.books.storeDebt.push({ debtorId, creditorId, amount });
  }
}
