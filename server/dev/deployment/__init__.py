"""Runs the production processes on loopback, for the deployment tests and the benchmark."""
