"""Query expressions that compile quickly and keep PostgreSQL on its indexes."""

from typing import Any

from django.db.models import ForeignKey, Func, Lookup, Model, Q, UUIDField, Value
from django.db.models.expressions import Combinable


class SelectColumn(Func):
    """`(SELECT column FROM model WHERE key = value AND ...)`, with one keyword for each key.

    A value is a constant, or an `F` of the outer row. Django takes about ten times as long to
    build and compile the same subquery from a queryset.
    """

    def __init__(self, model: type[Model], column: str, **values: Any) -> None:
        self.table, self.column, self.key_columns = model._meta.db_table, column, list(values)
        expressions = (v if isinstance(v, Combinable) else Value(v) for v in values.values())
        output_field: Any = model._meta.get_field(column)
        super().__init__(*expressions, output_field=output_field)

    def as_sql(self, compiler: Any, connection: Any, *args: Any, **kwargs: Any) -> Any:
        conditions, parameters = [], []
        for key_column, expression in zip(self.key_columns, self.source_expressions, strict=True):
            value_sql, value_parameters = compiler.compile(expression)
            conditions.append(f"keyed_row.{key_column} = {value_sql}")
            parameters += value_parameters
        source = f"{self.table} AS keyed_row WHERE {' AND '.join(conditions)}"
        return f"(SELECT keyed_row.{self.column} FROM {source})", parameters


class UnionAll(Func):
    template = "(%(expressions)s)"
    arg_joiner = " UNION ALL "


@ForeignKey.register_lookup
@UUIDField.register_lookup
class EqualsAny(Lookup):
    """`field__any=subquery`: like `__in`, but PostgreSQL runs the subquery once, beforehand.

    Under an OR or a NOT, the planner charges an IN subquery to every probe of a join, and then
    prefers to read the whole table.
    """

    lookup_name = "any"

    def as_sql(self, compiler: Any, connection: Any) -> Any:
        column_sql, column_parameters = self.process_lhs(compiler, connection)
        subquery_sql, subquery_parameters = self.process_rhs(compiler, connection)
        parameters = [*column_parameters, *subquery_parameters]
        return f"{column_sql} = ANY(ARRAY{subquery_sql})", parameters


def match_related(relation: str, condition: Q) -> Q:
    """Applies a condition of keyword lookups to a foreign key's row, through a join.

    Under an OR, PostgreSQL may answer the equivalent `Exists` by reading the whole related table.
    """
    children: list[Any] = condition.children
    related_children = (
        match_related(relation, child)
        if isinstance(child, Q)
        else (f"{relation}__{child[0]}", child[1])
        for child in children
    )
    return Q(*related_children, _connector=condition.connector, _negated=condition.negated)
