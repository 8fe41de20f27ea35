import ast
from graphlib import TopologicalSorter

from dev.isolated_settings import SERVER_DIRECTORY


def list_imported_names(path):
    """`from a import b` yields both "a" and "a.b", because `b` may be a module."""
    for node in ast.walk(ast.parse(path.read_bytes())):
        if isinstance(node, ast.Import):
            yield from (alias.name for alias in node.names)
        elif isinstance(node, ast.ImportFrom):
            yield node.module
            yield from (f"{node.module}.{alias.name}" for alias in node.names)


def test_modules_have_no_import_cycle():
    imports_by_module = {
        ".".join(path.relative_to(SERVER_DIRECTORY).with_suffix("").parts): set(list_imported_names(path))
        for path in (SERVER_DIRECTORY / "coincide").rglob("*.py")
    }

    # static_order raises a CycleError that names the modules of a cycle.
    sorted_modules = list(TopologicalSorter(imports_by_module).static_order())

    assert "coincide.main" in sorted_modules
