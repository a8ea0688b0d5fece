from waypost.cli import cli

cli()
